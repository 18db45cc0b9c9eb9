import { useDeleteAccount, useExportAccount, useSignOut } from '../../hooks/useAccount';
import { useLocale } from '../../hooks/useLocale';
import { useToggle } from '../../hooks/useToggle';
import { usePendingWriteCount } from '../../hooks/useWriteQueue';
import { ActionSheet, ListRow } from '../common';
import { BlockedMentorsSheet } from '../mentors/BlockedMentorsSheet';
import { SettingsGroup } from './SettingsGroup';

export function AccountSettings() {
  const { t } = useLocale();
  const pendingCount = usePendingWriteCount();
  const dataExport = useExportAccount();
  const signOut = useSignOut();
  const deletion = useDeleteAccount();
  const blockSheet = useToggle();
  const signOutSheet = useToggle();
  const deletionSheet = useToggle();
  return (
    <>
      <SettingsGroup title={t('profile.groups.account')}>
        <ListRow icon="ban-outline" title={t('moderation.blocked')} onPress={blockSheet.open} />
        <ListRow
          icon="download-outline"
          title={t('profile.export')}
          disabled={dataExport.isPending}
          onPress={() => dataExport.run()}
        />
        <ListRow icon="log-out-outline" title={t('profile.signOut')} onPress={signOutSheet.open} />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('profile.delete')}
          onPress={deletionSheet.open}
        />
      </SettingsGroup>
      {blockSheet.isOpen && <BlockedMentorsSheet onClose={blockSheet.close} />}
      {signOutSheet.isOpen && (
        <ActionSheet
          title={t('profile.signOut')}
          message={
            pendingCount > 0
              ? t('profile.unsentWrites', { count: pendingCount })
              : t('profile.signOutMessage')
          }
          confirmLabel={t('profile.confirmSignOut')}
          action={signOut}
          onClose={signOutSheet.close}
        />
      )}
      {deletionSheet.isOpen && (
        <ActionSheet
          title={t('profile.delete')}
          message={t('profile.deleteMessage')}
          confirmLabel={t('profile.confirmDelete')}
          action={deletion}
          onClose={deletionSheet.close}
        />
      )}
    </>
  );
}
