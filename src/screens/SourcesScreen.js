import { Button, Card, Screen, Text } from '../components/common';
import { useLocale } from '../hooks/useLocale';
import { useOpenUrl } from '../hooks/useOpenUrl';

const SOURCE_HOSTS = {
  cutoffs: 'www.minedu.gov.gr',
  masters: 'studyingreece.edu.gr',
  vocational: 'gsvetlly.minedu.gov.gr',
  occupations: 'esco.ec.europa.eu',
  pay: 'ec.europa.eu/eurostat',
  demand: 'www.cedefop.europa.eu',
  matching: 'www.onetcenter.org',
};

export function SourcesScreen() {
  const { t } = useLocale();
  const openUrl = useOpenUrl();
  return (
    <Screen title={t('sources.title')}>
      {Object.entries(SOURCE_HOSTS).map(([key, host]) => (
        <Card
          key={key}
          title={t(`sources.${key}.title`)}
          gap="xs"
          style={{ alignItems: 'flex-start' }}
        >
          <Text>{t(`sources.${key}.body`)}</Text>
          <Button
            variant="link"
            role="link"
            isCompact
            icon="open-outline"
            label={host}
            onPress={() => openUrl(`https://${host}`)}
          />
        </Card>
      ))}
    </Screen>
  );
}
