import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../../hooks/useAccount';
import { useLocale } from '../../hooks/useLocale';
import { useQuestionnaire, useStartRetake } from '../../hooks/useQuestionnaire';
import { useToggle } from '../../hooks/useToggle';
import { ActionSheet, ListRow } from '../common';

/** Starts a retake, or resumes a questionnaire that is in progress. */
export function RetakeRow() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { hasResults } = useAccount();
  const { data } = useQuestionnaire();
  const retake = useStartRetake();
  const sheet = useToggle();
  const openQuestionnaire = () => navigation.navigate('Questionnaire');

  if (!hasResults || data?.items.some(({ id }) => !data.answers[id])) {
    return (
      <ListRow
        icon="compass-outline"
        title={t(hasResults ? 'questionnaire.resume' : 'questionnaire.start')}
        onPress={openQuestionnaire}
      />
    );
  }
  return (
    <>
      <ListRow icon="refresh-outline" title={t('questionnaire.retake')} onPress={sheet.open} />
      {sheet.isOpen && (
        <ActionSheet
          title={t('questionnaire.retake')}
          message={t('questionnaire.retakeMessage')}
          confirmLabel={t('common.continue')}
          confirmVariant="primary"
          action={retake}
          onSuccess={openQuestionnaire}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
