import { LIKELIHOODS } from '../../domain/likelihood';
import { useLocale } from '../../hooks/useLocale';
import { ChipOptions, ChipScroller } from '../common';

export function LikelihoodChips({ value, onChange }) {
  const { t } = useLocale();
  const options = [null, ...LIKELIHOODS].map((likelihood) => ({
    value: likelihood,
    label: t(`admission.filter.${likelihood ?? 'all'}`),
  }));
  return (
    <ChipScroller>
      <ChipOptions options={options} value={value} onChange={onChange} />
    </ChipScroller>
  );
}
