import { useLocale } from '../../hooks/useLocale';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { ListCard, ListRow } from '../common';

const HELPLINE_NUMBERS = ['1018', '1056', '112'];

export function Helplines() {
  const { t } = useLocale();
  const openUrl = useOpenUrl();
  return (
    <ListCard>
      {HELPLINE_NUMBERS.map((number) => (
        <ListRow
          key={number}
          icon="call"
          tone="success"
          title={number}
          subtitle={t(`help.lines.${number}`)}
          onPress={() => openUrl(`tel:${number}`)}
        />
      ))}
    </ListCard>
  );
}
