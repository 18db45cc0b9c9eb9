import { useNavigation } from '@react-navigation/native';

import { useLocale } from '../../hooks/useLocale';
import { Button, Card, IconTile, Row, Text } from '../common';

/** Says what a purchase gives, and links to the Store. */
export function LockedCard({ title, message, children }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Card isHighlighted>
      <Row gap="md">
        <IconTile name="lock-closed" tone="warning" size={36} />
        <Text variant="heading" role="heading" grow>
          {title}
        </Text>
      </Row>
      {children}
      <Text color="muted">{message}</Text>
      <Button isCompact label={t('store.open')} onPress={() => navigation.navigate('Store')} />
    </Card>
  );
}
