import { IconButton, Screen, Text } from '../components/common';
import { StudentForm } from '../components/profile/StudentForm';
import { useSignOut } from '../hooks/useAccount';
import { useLocale } from '../hooks/useLocale';

export function OnboardingScreen({ navigation }) {
  const { t } = useLocale();
  const signOut = useSignOut();
  const openQuestionnaire = () =>
    navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Questionnaire' }] });
  return (
    <Screen
      isRoot
      title={t('onboarding.title')}
      actions={
        <IconButton
          icon="log-out-outline"
          color="onHeader"
          label={t('profile.signOut')}
          onPress={() => signOut.run()}
        />
      }
      headerContent={<Text color="onHeader">{t('onboarding.subtitle')}</Text>}
    >
      <StudentForm submitLabel={t('common.continue')} onSaved={openQuestionnaire} />
    </Screen>
  );
}
