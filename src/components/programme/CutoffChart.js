import { useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle, G, Text as SvgText } from 'react-native-svg';

import { fillMissingYears } from '../../domain/cutoffs';
import { useLocale } from '../../hooks/useLocale';
import { FONTS } from '../../styles/theme';
import { useTheme } from '../../styles/themeContext';

const HEIGHT = 168;
const FIRST_LABEL_INSET = 12;
const LABEL_HALF_WIDTH = 22;
// A narrower axis would make a change of a few points look dramatic.
const MIN_AXIS_PADDING = 250;

export function CutoffChart({ cutoffs }) {
  const { t, formatNumber } = useLocale();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const points = fillMissingYears(cutoffs);
  const scores = cutoffs.map(({ score }) => score);
  const [lowest, highest] = [Math.min(...scores), Math.max(...scores)];
  const axisPadding = Math.max((highest - lowest) * 0.35, MIN_AXIS_PADDING);
  const values = points
    .map(
      ({ year, score }) =>
        `${year}: ${score === null ? t('compare.noCutoff') : formatNumber(score)}`,
    )
    .join('; ');

  function renderDot({ x, y, value, dataIndex }) {
    const isLatest = dataIndex === points.length - 1;
    // The label of a low point goes under it, clear of the line.
    const neighbours = [points[dataIndex - 1], points[dataIndex + 1]].filter(Boolean);
    const isLowPoint = neighbours.every(({ score }) => score >= value);
    return (
      <G>
        <Circle
          cx={x}
          cy={y}
          r={isLatest ? 6 : 4}
          fill={isLatest ? colors.accent : colors.surface}
          stroke={colors.link}
          strokeWidth={2}
        />
        <SvgText
          x={Math.min(x, width - LABEL_HALF_WIDTH)}
          y={isLowPoint ? y + 20 : y - 12}
          textAnchor="middle"
          fontFamily={FONTS.bold}
          fontSize={12}
          fill={colors.text}
        >
          {formatNumber(value)}
        </SvgText>
      </G>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('cutoffs.chart', { values })}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <View aria-hidden>
          <LineChart
            data={points.map(({ year, score }) => ({ year: String(year), score }))}
            xKey="year"
            yKey="score"
            width={width}
            height={HEIGHT}
            yDomain={[lowest - axisPadding, highest + axisPadding]}
            yAxisLabelWidth={FIRST_LABEL_INSET}
            formatYLabel={() => ''}
            labelStrategy="show"
            edgeLabelPolicy="show"
            area
            renderDot={renderDot}
            theme={{
              background: colors.transparent,
              plotBackground: colors.transparent,
              mutedText: colors.muted,
              series: [colors.link],
              typography: { fontFamily: FONTS.medium, axisLabelSize: 13 },
            }}
          />
        </View>
      )}
    </View>
  );
}
