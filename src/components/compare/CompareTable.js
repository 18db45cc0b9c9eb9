import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import { useEntitlements } from '../../hooks/useEntitlements';
import { useAssessments } from '../../hooks/useGrades';
import { useLocale } from '../../hooks/useLocale';
import { RADII, SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/themeContext';
import { Button, Card, Divider, Row, Stack, Text } from '../common';
import { SourceLink } from '../programme/SourceLink';
import {
  CityCell,
  CutoffCell,
  DurationCell,
  MatchCell,
  PointsCell,
  SalaryCell,
  TrendCell,
} from './CompareCells';

const COLUMN_COLORS = ['link', 'warning', 'success'];
// The width of the longest city name. In narrower columns, rows of words are listed vertically.
const MIN_TEXT_COLUMN_WIDTH = 145;

export function ColumnMarker({ index }) {
  const backgroundColor = useTheme().colors[COLUMN_COLORS[index]];
  return (
    <Stack
      align="center"
      justify="center"
      style={{ width: 24, height: 24, borderRadius: RADII.round, backgroundColor }}
    >
      <Text variant="captionStrong" color="surface" maxFontSizeMultiplier={1.1}>
        {index + 1}
      </Text>
    </Stack>
  );
}

export function CompareTable({ programmes }) {
  const { t, describeProgramme } = useLocale();
  const navigation = useNavigation();
  const { hasPass } = useEntitlements();
  const assessments = useAssessments();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = (width - 4 * SPACING.lg) / programmes.length < MIN_TEXT_COLUMN_WIDTH * fontScale;
  const isTextLarge = isNarrow && fontScale > 1.2;

  function renderRow(label, Cell, isVertical = isTextLarge) {
    const Cells = isVertical ? Stack : Row;
    return (
      <Stack gap="sm" role="group" aria-label={label}>
        <Divider />
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Cells gap="sm" align="stretch">
          {programmes.map((programme, index) => (
            <Row
              key={programme.id}
              grow={!isVertical}
              align="flex-start"
              accessible
              accessibilityHint={describeProgramme(programme)}
            >
              {isVertical && <ColumnMarker index={index} />}
              <Stack grow>
                <Cell
                  programme={programme}
                  assessment={assessments.get(programme.id)}
                  color={COLUMN_COLORS[index]}
                />
              </Stack>
            </Row>
          ))}
        </Cells>
      </Stack>
    );
  }

  return (
    <Card>
      <Row align="flex-start">
        {programmes.map((programme, index) => (
          <Row key={programme.id} grow wrap gap="xs">
            <ColumnMarker index={index} />
            <Text variant="captionStrong" numberOfLines={1}>
              {programme.institutionShort}
            </Text>
          </Row>
        ))}
      </Row>
      {renderRow(t('compare.match'), MatchCell)}
      {renderRow(t('compare.cutoff'), CutoffCell)}
      {renderRow(t('compare.trend'), TrendCell)}
      {assessments.size > 0 && renderRow(t('admission.yourPoints'), PointsCell)}
      {renderRow(t('about.facts.duration'), DurationCell)}
      {renderRow(t('about.facts.city'), CityCell, isNarrow)}
      {hasPass ? (
        renderRow(t('compare.salaryMeasure'), SalaryCell, isNarrow)
      ) : (
        <>
          <Divider />
          <Row justify="space-between" wrap>
            <Text variant="caption" color="muted">
              {t('compare.salary')}
            </Text>
            <Button
              variant="accent"
              isCompact
              icon="lock-closed"
              label={t('compare.withPass')}
              onPress={() => navigation.navigate('Store')}
            />
          </Row>
        </>
      )}
      <SourceLink>{t('sources.title')}</SourceLink>
    </Card>
  );
}
