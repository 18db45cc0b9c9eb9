import { ListRow, Screen } from '../components/common';
import { isMentoringOffered, MentoringRow } from '../components/mentors/MentoringRow';
import { AccountSettings } from '../components/profile/AccountSettings';
import { BadgeGrid } from '../components/profile/BadgeGrid';
import { PreferenceRow } from '../components/profile/PreferenceRow';
import { ProgressHero } from '../components/profile/ProgressHero';
import { ReminderSettings } from '../components/profile/ReminderSettings';
import { RetakeRow } from '../components/profile/RetakeRow';
import { SettingsGroup } from '../components/profile/SettingsGroup';
import { EntitlementList } from '../components/store/EntitlementList';
import { useAccountQuery } from '../hooks/useAccount';
import { useEntitlements } from '../hooks/useEntitlements';
import { useLocale } from '../hooks/useLocale';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';

export function ProfileScreen({ navigation }) {
  const { t } = useLocale();
  const account = useAccountQuery();
  const entitlements = useEntitlements();
  useRefetchOnFocus();

  return (
    <Screen
      isRoot
      title={t('tabs.Profile')}
      hero={<ProgressHero account={account.data} />}
      queries={[account, entitlements]}
      gap="lg"
    >
      <BadgeGrid badges={account.data.badges} />
      <EntitlementList>
        <ListRow
          icon="bag-handle-outline"
          title={t('store.title')}
          onPress={() => navigation.navigate('Store')}
        />
      </EntitlementList>
      <SettingsGroup title={t('profile.groups.studies')}>
        <ListRow
          icon="person-outline"
          title={t('profile.details')}
          subtitle={t(`stages.${account.data.stage}.answer`)}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <RetakeRow />
        {isMentoringOffered(account.data) && <MentoringRow />}
      </SettingsGroup>
      <ReminderSettings />
      <SettingsGroup title={t('profile.groups.app')}>
        <PreferenceRow name="language" icon="language-outline" />
        <PreferenceRow name="theme" icon="contrast-outline" />
        <ListRow
          icon="library-outline"
          title={t('sources.title')}
          onPress={() => navigation.navigate('Sources')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('legal.privacy.title')}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <ListRow
          icon="document-text-outline"
          title={t('legal.terms.title')}
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
      </SettingsGroup>
      <AccountSettings />
    </Screen>
  );
}
