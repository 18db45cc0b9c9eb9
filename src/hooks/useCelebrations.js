import { useEffect } from 'react';

import { useAccount } from './useAccount';
import { useLocale } from './useLocale';
import { useAccountScope, useServices } from './useScope';
import { useToast } from './useToast';

/** Celebrates each level and badge that the account gains after its first load on this device. */
export function useCelebrations() {
  const { t } = useLocale();
  const { level, badges } = useAccount();
  const { noticeStore } = useAccountScope();
  const { haptics } = useServices();
  const { showCelebration } = useToast();

  useEffect(() => {
    const { celebrated } = noticeStore.getState();
    const badgeCodes = badges.map(({ code }) => code);
    noticeStore.setState({ celebrated: { level, badgeCodes } });
    if (!celebrated) return;

    const newBadgeCodes = badgeCodes.filter((code) => !celebrated.badgeCodes.includes(code));
    const lines = newBadgeCodes.map((code) =>
      t('celebration.badge', { name: t(`badges.${code}.name`) }),
    );
    if (level > celebrated.level) lines.push(t('celebration.level', { level }));
    if (lines.length === 0) return;

    showCelebration(
      newBadgeCodes.length > 0 ? 'ribbon' : 'trophy',
      t('celebration.title'),
      lines.join('\n'),
    );
    haptics.playSuccess();
  }, [level, badges, noticeStore, haptics, showCelebration, t]);
}
