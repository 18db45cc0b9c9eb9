import { EXAM_FIELDS } from '../domain/grades';

export function listExamFieldOptions(t) {
  return EXAM_FIELDS.map((value) => ({
    value,
    label: t(`examFields.${value}.short`),
    description: t(`examFields.${value}.name`),
  }));
}
