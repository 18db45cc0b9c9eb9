import { useState } from 'react';

import { SPECIAL_SUBJECTS, SUBJECTS_BY_EXAM_FIELD } from '../../domain/grades';
import { useLocale } from '../../hooks/useLocale';
import { useToggle } from '../../hooks/useToggle';
import { Button, Card, OptionSheet } from '../common';
import { GradeRow } from './GradeRow';

export function GradesCard({ examField, grades, onChange }) {
  const { t } = useLocale();
  const picker = useToggle();
  // A special subject keeps its row while its text is cleared and retyped.
  const [addedSubjects, setAddedSubjects] = useState(Object.keys(grades));
  const isShown = (subject) => subject in grades || addedSubjects.includes(subject);
  const addableSubjects = SPECIAL_SUBJECTS.filter((subject) => !isShown(subject));

  function changeGrade(subject, grade) {
    const entries = Object.entries({ ...grades, [subject]: grade });
    onChange(Object.fromEntries(entries.filter(([, value]) => value !== null)));
  }

  return (
    <Card gap="sm">
      {[...SUBJECTS_BY_EXAM_FIELD[examField], ...SPECIAL_SUBJECTS.filter(isShown)].map(
        (subject) => (
          <GradeRow
            key={subject}
            subject={subject}
            grade={grades[subject]}
            onChange={(grade) => changeGrade(subject, grade)}
          />
        ),
      )}
      {addableSubjects.length > 0 && (
        <Button
          variant="link"
          isCompact
          icon="add"
          label={t('admission.addSpecial')}
          onPress={picker.open}
        />
      )}
      {picker.isOpen && (
        <OptionSheet
          title={t('admission.addSpecial')}
          options={addableSubjects.map((value) => ({ value, label: t(`subjects.${value}`) }))}
          onChange={(subject) => setAddedSubjects([...addedSubjects, subject])}
          onClose={picker.close}
        />
      )}
    </Card>
  );
}
