import { useLocale } from '../../hooks/useLocale';
import { Row, Stack, Tag, Text } from '../common';

const LONG_NAME_LENGTH = 45;
const LONG_WORD = /\S{18}/;

export function ProgrammeHero({ programme }) {
  const { t, getProgrammeName, describeDuration } = useLocale();
  const { type, institution, city, durationYears, examFields } = programme;
  const name = getProgrammeName(programme);
  const isLongName = name.length > LONG_NAME_LENGTH || LONG_WORD.test(name);
  const ordinals = examFields.map((examField) => t(`examFields.${examField}.ordinal`)).join(', ');
  return (
    <Stack gap="md">
      <Stack gap="xs">
        <Text variant={isLongName ? 'heading' : 'title'} color="accent" role="heading">
          {name}
        </Text>
        {institution && <Text color="onHeader">{institution}</Text>}
      </Stack>
      <Row wrap>
        {type !== 'department' && (
          <Tag tone="header" icon="ribbon-outline" label={t(`programme.type.${type}`)} />
        )}
        {city && <Tag tone="header" icon="location-outline" label={city} />}
        {durationYears !== null && (
          <Tag tone="header" icon="time-outline" label={describeDuration(durationYears)} />
        )}
        {examFields.length > 0 && (
          <Tag
            tone="header"
            icon="school-outline"
            label={t('programme.examFields', { ordinals, count: examFields.length })}
          />
        )}
      </Row>
    </Stack>
  );
}
