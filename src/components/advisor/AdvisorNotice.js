import { ScrollView } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { useStyles } from '../../styles/AdvisorStyles';
import { Button, Card, IconText } from '../common';

const POINT_ICONS = {
  accuracy: 'sparkles-outline',
  sent: 'paper-plane-outline',
  withheld: 'shield-checkmark-outline',
};

export function AdvisorNotice({ onAccept }) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <ScrollView contentContainerStyle={styles.messages}>
      <Card isHighlighted title={t('advisor.notice.title')}>
        {Object.entries(POINT_ICONS).map(([key, icon]) => (
          <IconText key={key} variant="body" icon={icon}>
            {t(`advisor.notice.${key}`)}
          </IconText>
        ))}
        <Button label={t('advisor.notice.accept')} onPress={onAccept} />
      </Card>
    </ScrollView>
  );
}
