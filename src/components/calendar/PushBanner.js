import { useAccount } from '../../hooks/useAccount';
import { useLocale } from '../../hooks/useLocale';
import { usePushPermission } from '../../hooks/usePushPermission';
import { useServices } from '../../hooks/useScope';
import { Banner } from '../common';

export function PushBanner() {
  const { t } = useLocale();
  const { openSettings } = useServices();
  const { emailReminders } = useAccount();
  if (usePushPermission() !== 'denied') return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title={t('reminders.permission.denied')}
      message={t(emailReminders ? 'reminders.inAppAndEmail' : 'reminders.inAppOnly')}
      actions={[{ label: t('common.openSettings'), onPress: openSettings }]}
    />
  );
}
