import { createAthensDate, splitAthensTime } from '../../src/domain/athensTime';
import { FONTS, RADII, SPACING, TOUCH_TARGET } from '../../src/styles/theme';
import { useTheme } from '../../src/styles/themeContext';

export function DatePicker({ mode, label, value, onChange }) {
  const { name, colors } = useTheme();
  const { day, time } = splitAthensTime(value);

  function handleChange({ target }) {
    if (!target.value || !target.validity.valid) return;
    onChange(
      mode === 'date' ? createAthensDate(target.value, time) : createAthensDate(day, target.value),
    );
  }

  return (
    <input
      type={mode}
      aria-label={label}
      min="2000-01-01"
      max="2099-12-31"
      defaultValue={mode === 'date' ? day : time}
      onChange={handleChange}
      style={{
        height: TOUCH_TARGET,
        paddingInline: SPACING.sm,
        border: 0,
        borderRadius: RADII.input,
        font: `15px ${FONTS.bold}`,
        color: colors.text,
        background: colors.mutedSurface,
        colorScheme: name,
      }}
    />
  );
}
