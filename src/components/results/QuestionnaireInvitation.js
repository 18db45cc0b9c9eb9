import { useNavigation } from '@react-navigation/native';

import { useLocale } from '../../hooks/useLocale';
import { useQuestionnaire } from '../../hooks/useQuestionnaire';
import { Button, Card, ProgressBar, Text } from '../common';

export function QuestionnaireInvitation() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { data } = useQuestionnaire();
  const answered = Object.keys(data?.answers ?? {}).length;
  const hasStarted = answered > 0;
  return (
    <Card isHighlighted title={t('questionnaire.invitationTitle')}>
      <Text color="muted">
        {hasStarted
          ? t('questionnaire.answeredCount', { answered, total: data.items.length })
          : t('questionnaire.invitationMessage')}
      </Text>
      {hasStarted && <ProgressBar fraction={answered / data.items.length} />}
      <Button
        label={t(hasStarted ? 'questionnaire.resume' : 'questionnaire.start')}
        onPress={() => navigation.navigate('Questionnaire')}
      />
    </Card>
  );
}
