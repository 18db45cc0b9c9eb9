import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { AdmissionFigures } from '../admission/AdmissionFigures';
import { Card, Row, Stack, Text } from '../common';
import { MatchReasons } from './MatchReasons';
import { ScoreRing } from './ScoreRing';

// Memoized, so that a keystroke in Explore does not render the unchanged rows again.
export const ProgrammeCard = memo(function ProgrammeCard({
  programme,
  score,
  reasons,
  assessment,
  children,
}) {
  const { t, getProgrammeName, describeProvider } = useLocale();
  const navigation = useNavigation();
  const listYear = programme.vocational && t('programme.listYear', { year: programme.sourceYear });
  return (
    <Card
      testID="programme-card"
      gap="sm"
      onPress={() => navigation.push('Programme', { programmeId: programme.id })}
    >
      <Row gap="md" align="flex-start">
        <Stack grow>
          <Text variant="label">{getProgrammeName(programme)}</Text>
          <Text variant="caption" color="muted">
            {[describeProvider(programme), listYear].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        {score !== undefined && <ScoreRing score={score} />}
      </Row>
      {reasons && <MatchReasons reasons={reasons} />}
      <AdmissionFigures programme={programme} assessment={assessment} />
      {children}
    </Card>
  );
});
