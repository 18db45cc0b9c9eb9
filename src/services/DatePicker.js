import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { Chip } from '../components/common';
import { ATHENS_TIME_ZONE } from '../domain/athensTime';
import { useLocale } from '../hooks/useLocale';
import { useTheme } from '../styles/themeContext';

const MONDAY = 1;

/** Edits the date or the time of `value`, according to `mode`, in Athens time. */
export function DatePicker({ mode, label, value, onChange }) {
  const { locale, formatDate, formatTime } = useLocale();
  const theme = useTheme();
  const pickerProps = {
    mode,
    value,
    timeZoneName: ATHENS_TIME_ZONE,
    onValueChange: (_, date) => onChange(date),
  };

  if (Platform.OS === 'android') {
    const text = mode === 'date' ? formatDate(value) : formatTime(value);
    const openDialog = () =>
      DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true, firstDayOfWeek: MONDAY });
    return <Chip label={text} aria-label={`${label}: ${text}`} onPress={openDialog} />;
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      locale={locale}
      themeVariant={theme.name}
      accentColor={theme.colors.link}
      accessibilityLabel={label}
    />
  );
}
