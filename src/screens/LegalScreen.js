import { Card, Screen, Text } from '../components/common';
import { useLocale } from '../hooks/useLocale';

export function LegalScreen({ route }) {
  const { t } = useLocale();
  const { title, sections } = t(`legal.${route.params.document}`, { returnObjects: true });
  return (
    <Screen title={title}>
      {Object.values(sections).map((section) => (
        <Card key={section.title} title={section.title} gap="xs" tabIndex={0}>
          <Text>{section.body}</Text>
        </Card>
      ))}
    </Screen>
  );
}
