import { findRequiredGrade } from '../../domain/assessment';
import { useLocale } from '../../hooks/useLocale';
import { IconText } from '../common';

/** Explains an assessment: missed minimums, missing subjects, and what would reach the cut-off. */
export function AssessmentNotes({ assessment }) {
  const { t, formatGrade, formatAverage } = useLocale();
  const { failedMinimums, missingSubjects } = assessment;
  const required = findRequiredGrade(assessment);
  const getSubjectName = (subject) => subject && t(`subjects.${subject}`);
  return (
    <>
      {failedMinimums.map(({ subject, grade, minimum }) => (
        <IconText key={subject} icon="close-circle-outline" iconColor="danger">
          {t('admission.belowMinimum', {
            subject: getSubjectName(subject),
            grade: formatAverage(grade),
            minimum: formatAverage(minimum),
          })}
        </IconText>
      ))}
      {missingSubjects.length > 0 && (
        <IconText icon="add-circle-outline">
          {t('admission.missingSubjects', {
            subjects: missingSubjects.map(getSubjectName).join(', '),
          })}
        </IconText>
      )}
      {required && (
        <IconText icon="bulb-outline" iconColor="warning">
          {t(required.subject ? 'admission.requiredInSubject' : 'admission.requiredInAll', {
            grade: formatGrade(required.grade),
            subject: getSubjectName(required.subject),
          })}
        </IconText>
      )}
    </>
  );
}
