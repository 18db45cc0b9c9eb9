import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { ConfirmSheet } from '../common';

/** Asks before a form with unsaved input is left, and goes back once `isFinished`. */
export function DiscardGuard({ isDirty, isFinished }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty && !isFinished, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('form.discardTitle')}
      message={t('form.discardMessage')}
      confirmLabel={t('form.discard')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
