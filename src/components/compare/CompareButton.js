import { useCompare } from '../../hooks/useCompare';
import { useLocale } from '../../hooks/useLocale';
import { useToggle } from '../../hooks/useToggle';
import { Button, OptionSheet, Text } from '../common';

/** Adds `programme` to the comparison or removes it. A fourth programme replaces a chosen one. */
export function CompareButton({ programme, style }) {
  const { t, getProgrammeName, describeProvider } = useLocale();
  const compare = useCompare();
  const replacementSheet = useToggle();
  const isCompared = compare.programmes.includes(programme);

  function toggleCompared() {
    if (isCompared) compare.removeProgramme(programme.id);
    else if (compare.isFull) replacementSheet.open();
    else compare.addProgramme(programme.id);
  }

  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon={isCompared ? 'checkmark' : 'add'}
        label={t('compare.title')}
        aria-label={t(isCompared ? 'compare.remove' : 'compare.add')}
        style={style}
        onPress={toggleCompared}
      />
      {replacementSheet.isOpen && (
        <OptionSheet
          title={t('compare.fullTitle')}
          options={compare.programmes.map((compared) => ({
            value: compared.id,
            label: getProgrammeName(compared),
            description: describeProvider(compared),
          }))}
          onChange={(replacedId) => compare.replaceProgramme(replacedId, programme.id)}
          onClose={replacementSheet.close}
        >
          <Text>{t('compare.fullMessage')}</Text>
        </OptionSheet>
      )}
    </>
  );
}
