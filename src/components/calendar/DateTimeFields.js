import { isDeviceOnAthensTime } from '../../domain/athensTime';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useScope';
import { SPACING } from '../../styles/theme';
import { IconText, ListCard, Row } from '../common';

const MODE_ICONS = { date: 'calendar-outline', time: 'time-outline' };

/** Says that times are in Greek time, on a device whose clock differs from it. */
export function TimeZoneNote() {
  const { t } = useLocale();
  if (isDeviceOnAthensTime(useNow())) return null;
  return (
    <IconText icon="globe-outline" color="muted">
      {t('calendar.athensTime')}
    </IconText>
  );
}

export function DateTimeFields({ value, onChange }) {
  const { t } = useLocale();
  const { DatePicker } = useServices();
  return (
    <>
      <ListCard>
        {Object.entries(MODE_ICONS).map(([mode, icon]) => (
          <Row key={mode} justify="space-between" wrap style={{ paddingVertical: SPACING.sm }}>
            <IconText icon={icon} variant="bodyStrong">
              {t(`calendar.${mode}`)}
            </IconText>
            <DatePicker
              mode={mode}
              label={t(`calendar.${mode}`)}
              value={value}
              onChange={onChange}
            />
          </Row>
        ))}
      </ListCard>
      <TimeZoneNote />
    </>
  );
}
