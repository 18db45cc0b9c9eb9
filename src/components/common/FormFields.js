import { useController } from 'react-hook-form';

import { useLocale } from '../../hooks/useLocale';
import { ChipOptions } from './Chip';
import { Row } from './Stack';
import { FormGroup, TextField } from './TextField';

/** A required TextField bound to react-hook-form. `minLength` applies to the trimmed text. */
export function FormTextField({ control, name, minLength = 1, pattern, ...props }) {
  const { t } = useLocale();
  const lengthError = minLength > 1 ? t('form.tooShort', { minLength }) : t('form.required');
  const { field, fieldState } = useController({
    control,
    name,
    rules: { pattern, validate: (value) => value.trim().length >= minLength || lengthError },
  });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      hint={props.multiline && `${value.length} / ${props.maxLength}`}
      {...props}
    />
  );
}

export function FormChips({ control, name, label, hint, options, onChange }) {
  const { field } = useController({ control, name });

  function selectOption(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <FormGroup label={label} hint={hint}>
      <Row wrap role="radiogroup" aria-label={label}>
        <ChipOptions options={options} value={field.value} onChange={selectOption} />
      </Row>
    </FormGroup>
  );
}
