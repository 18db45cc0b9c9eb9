import { useNavigation } from '@react-navigation/native';

import { OTHER_EXAM_FIELD } from '../../domain/assessment';
import { useAccount } from '../../hooks/useAccount';
import { useAssessments } from '../../hooks/useGrades';
import { useLocale } from '../../hooks/useLocale';
import { Banner, Card, ListCard, ListRow, Text } from '../common';
import { AdmissionFigures } from './AdmissionFigures';
import { AssessmentNotes } from './AssessmentNotes';
import { MethodLink } from './MethodLink';

export function AdmissionCard({ programme }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { stage } = useAccount();
  const assessment = useAssessments().get(programme.id);

  if (!programme.weights) return null;
  if (!assessment) {
    return (
      stage === 'lyceum' && (
        <ListCard>
          <ListRow
            icon="calculator-outline"
            title={t('admission.cardTitle')}
            subtitle={t('admission.invitation')}
            onPress={() => navigation.navigate('Points')}
          />
        </ListCard>
      )
    );
  }
  if (assessment === OTHER_EXAM_FIELD)
    return <Banner tone="warning" message={t('admission.otherExamField')} />;

  const weights = Object.entries(assessment.weights).map(
    ([subject, weight]) => `${t(`subjects.${subject}`)} ${weight}%`,
  );
  return (
    <Card title={t('admission.cardTitle')} gap="sm">
      <AdmissionFigures programme={programme} assessment={assessment} />
      <AssessmentNotes assessment={assessment} />
      <Text variant="caption" color="muted">
        {t('admission.weights', { year: programme.weights.year, weights: weights.join(', ') })}
      </Text>
      <MethodLink />
    </Card>
  );
}
