import { getLatestCutoff } from '../../domain/cutoffs';
import { useAction } from '../../hooks/useAction';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useScope';
import { useShortlist } from '../../hooks/useShortlist';
import { useToast } from '../../hooks/useToast';
import { IconButton } from '../common';

/** The share and shortlist buttons of Programme detail's header. */
export function ProgrammeActions({ programme }) {
  const { t, describeCutoff, getProgrammeName, describeProvider } = useLocale();
  const { sharing, haptics } = useServices();
  const { showSuccess } = useToast();
  const shortlist = useShortlist();
  const isSaved = shortlist.programmes.includes(programme);

  const share = useAction(() => {
    const cutoff = getLatestCutoff(programme);
    const cutoffLine = cutoff && describeCutoff(cutoff);
    const lines = [
      getProgrammeName(programme),
      describeProvider(programme),
      cutoffLine,
      programme.website,
    ];
    return sharing.shareText(lines.filter(Boolean).join('\n'));
  });

  function toggleSaved() {
    haptics.playSelection();
    if (isSaved) shortlist.removeProgramme(programme);
    else shortlist.addProgramme(programme);
    showSuccess(t(isSaved ? 'shortlist.removed' : 'shortlist.added'));
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        color="onHeader"
        label={t('common.share')}
        onPress={() => share.run()}
      />
      <IconButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        color={isSaved ? 'accent' : 'onHeader'}
        label={t(isSaved ? 'shortlist.remove' : 'shortlist.add')}
        onPress={toggleSaved}
      />
    </>
  );
}
