import { useNavigation } from '@react-navigation/native';

import { MAX_COMPARED_COUNT, useCompare } from '../../hooks/useCompare';
import { useLocale } from '../../hooks/useLocale';
import { SPACING } from '../../styles/theme';
import { createStyleHook } from '../../styles/themeContext';
import { Button, IconButton, Row, Stack, Text } from '../common';

export function CompareTray() {
  const styles = useStyles();
  const { t, getProgrammeName } = useLocale();
  const navigation = useNavigation();
  const { programmes, clearProgrammes } = useCompare();
  if (programmes.length === 0) return null;
  return (
    <Row gap="xs" style={styles.tray}>
      <IconButton
        icon="close"
        color="onHeaderMuted"
        label={t('compare.clear')}
        onPress={clearProgrammes}
      />
      <Stack grow>
        <Text variant="captionStrong" color="onHeader">
          {t('compare.trayCount', { selected: programmes.length, max: MAX_COMPARED_COUNT })}
        </Text>
        <Text variant="caption" color="onHeaderMuted" numberOfLines={1}>
          {programmes.map(getProgrammeName).join(', ')}
        </Text>
      </Stack>
      <Button
        variant="accent"
        isCompact
        label={t('common.open')}
        aria-label={t('compare.open')}
        onPress={() => navigation.navigate('Compare')}
      />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tray: { padding: SPACING.sm, paddingRight: SPACING.lg, backgroundColor: colors.headerEnd },
}));
