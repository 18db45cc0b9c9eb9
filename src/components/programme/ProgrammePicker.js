import { useState } from 'react';

import { useCatalogue } from '../../hooks/useCatalogue';
import { useLocale } from '../../hooks/useLocale';
import { useProgrammeSearch } from '../../hooks/useProgrammeSearch';
import { ListCard, QueryView, SearchField, Sheet, Text } from '../common';
import { ProgrammeRow } from './ProgrammeRow';

const MAX_RESULT_COUNT = 20;

export function ProgrammePicker({ title, isSelectable, onSelect, onClose }) {
  const { t } = useLocale();
  const catalogue = useCatalogue();
  const [query, setQuery] = useState('');
  const programmes = useProgrammeSearch(catalogue.data, query).filter(isSelectable);

  function selectProgramme({ id }) {
    onSelect(id);
    onClose();
  }

  return (
    <Sheet title={title} isTall onClose={onClose}>
      <SearchField
        label={t('explore.search')}
        placeholder={t('explore.placeholder')}
        value={query}
        onChangeText={setQuery}
      />
      <QueryView queries={[catalogue]}>
        {() =>
          programmes.length === 0 ? (
            <Text color="muted" align="center">
              {t('common.noResults')}
            </Text>
          ) : (
            <ListCard>
              {programmes.slice(0, MAX_RESULT_COUNT).map((programme) => (
                <ProgrammeRow
                  key={programme.id}
                  programme={programme}
                  onPress={() => selectProgramme(programme)}
                />
              ))}
            </ListCard>
          )
        }
      </QueryView>
      {programmes.length > MAX_RESULT_COUNT && (
        <Text variant="caption" color="muted" align="center">
          {t('common.typeToNarrow')}
        </Text>
      )}
    </Sheet>
  );
}
