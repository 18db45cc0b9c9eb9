import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import { computeAverage } from '../../domain/grades';
import { useAccount } from '../../hooks/useAccount';
import { useGrades } from '../../hooks/useGrades';
import { useLocale } from '../../hooks/useLocale';
import { useShortlist } from '../../hooks/useShortlist';
import { useStyles } from '../../styles/HomeStyles';
import { Card, Icon, Row, Text } from '../common';

const MIN_TILE_WIDTH = 136;

function Tile({ icon, title, subtitle, onPress }) {
  const styles = useStyles();
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card gap="none" style={[styles.tile, { minWidth }]} onPress={onPress}>
      <Icon name={icon} size={24} />
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="caption" color="muted">
        {subtitle}
      </Text>
    </Card>
  );
}

export function Shortcuts() {
  const { t, formatAverage } = useLocale();
  const navigation = useNavigation();
  const { stage } = useAccount();
  const gradeSheet = useGrades().data;
  const { programmes } = useShortlist();
  const average = gradeSheet ? computeAverage(gradeSheet) : null;
  return (
    <Row gap="md" align="stretch" wrap>
      {stage === 'lyceum' ? (
        <Tile
          icon="calculator-outline"
          title={t('admission.title')}
          subtitle={
            average === null
              ? t('home.pointsHint')
              : t('home.average', { average: formatAverage(average) })
          }
          onPress={() => navigation.navigate('Points')}
        />
      ) : (
        <Tile
          icon="ribbon-outline"
          title={t('explore.types.masters')}
          subtitle={t('home.mastersHint')}
          onPress={() => navigation.navigate('Explore', { type: 'masters' })}
        />
      )}
      <Tile
        icon="list-outline"
        title={t('shortlist.title')}
        subtitle={t('shortlist.count', { count: programmes.length })}
        onPress={() => navigation.navigate('Shortlist')}
      />
    </Row>
  );
}
