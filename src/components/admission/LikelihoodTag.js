import { useLocale } from '../../hooks/useLocale';
import { Tag } from '../common';

export const STATUS_TONES = {
  likely: 'success',
  borderline: 'warning',
  ambitious: 'danger',
  ineligible: 'danger',
  incomplete: 'muted',
  otherExamField: 'muted',
  unknown: 'muted',
};

export function LikelihoodTag({ status }) {
  const { t } = useLocale();
  return <Tag tone={STATUS_TONES[status]} label={t(`admission.status.${status}`)} />;
}
