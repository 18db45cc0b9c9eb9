import { Switch } from 'react-native';

import { useAccount, useUpdateAccount } from '../../hooks/useAccount';
import { useLocale } from '../../hooks/useLocale';
import { usePushPermission } from '../../hooks/usePushPermission';
import { useTheme } from '../../styles/themeContext';
import { ListRow } from '../common';
import { SettingsGroup } from './SettingsGroup';

function AccountSwitchRow({ name, title, disabled, ...rowProps }) {
  const { colors } = useTheme();
  const account = useAccount();
  const update = useUpdateAccount();
  const value = (update.isPending ? update.argument : account)[name];
  return (
    <ListRow
      title={title}
      trailing={
        <Switch
          accessibilityLabel={title}
          value={value && !disabled}
          disabled={disabled}
          trackColor={{ false: colors.inputOutline, true: colors.link }}
          thumbColor={colors.onHeader}
          onValueChange={(isOn) => update.run({ [name]: isOn })}
        />
      }
      {...rowProps}
    />
  );
}

export function ReminderSettings() {
  const { t } = useLocale();
  const permission = usePushPermission();
  const isPushBlocked = ['denied', 'unavailable'].includes(permission);
  return (
    <SettingsGroup title={t('profile.groups.reminders')}>
      <AccountSwitchRow
        name="pushReminders"
        icon="notifications-outline"
        title={t('reminders.push')}
        subtitle={isPushBlocked && t(`reminders.permission.${permission}`)}
        disabled={isPushBlocked}
      />
      <AccountSwitchRow name="emailReminders" icon="mail-outline" title={t('reminders.email')} />
    </SettingsGroup>
  );
}
