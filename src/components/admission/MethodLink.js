import { LIKELIHOODS } from '../../domain/likelihood';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useLocale } from '../../hooks/useLocale';
import { useToggle } from '../../hooks/useToggle';
import { Banner, Card, Sheet, Text, Touchable } from '../common';
import { LikelihoodTag } from './LikelihoodTag';

/** The caveat under every likelihood, which opens the explanation of the rule. */
export function MethodLink() {
  const { t, formatChange } = useLocale();
  const margins = useCatalogue().data?.margins;
  const sheet = useToggle();
  const limits = margins && {
    lower: formatChange(margins.lower),
    upper: formatChange(margins.upper),
  };
  return (
    <>
      <Touchable style={{ justifyContent: 'center' }} onPress={sheet.open}>
        <Text variant="caption" color="muted">
          {t('admission.method.caveat')}{' '}
          <Text variant="captionStrong" color="link">
            {t('admission.method.title')}
          </Text>
        </Text>
      </Touchable>
      {sheet.isOpen && (
        <Sheet title={t('admission.method.title')} onClose={sheet.close}>
          <Text>{t('admission.method.points')}</Text>
          {limits && <Text>{t('admission.method.rule', limits)}</Text>}
          {limits &&
            LIKELIHOODS.map((likelihood) => (
              <Card key={likelihood} gap="xs" style={{ alignItems: 'flex-start' }}>
                <LikelihoodTag status={likelihood} />
                <Text variant="caption">{t(`admission.method.${likelihood}`, limits)}</Text>
              </Card>
            ))}
          <Text>{t('admission.method.minimum')}</Text>
          <Banner tone="warning" message={t('admission.method.disclaimer')} />
        </Sheet>
      )}
    </>
  );
}
