import {
  Button,
  EmptyState,
  IconButton,
  ListCard,
  QueryView,
  Row,
  Screen,
  Stack,
} from '../components/common';
import { ColumnMarker, CompareTable } from '../components/compare/CompareTable';
import { ProgrammePicker } from '../components/programme/ProgrammePicker';
import { ProgrammeRow } from '../components/programme/ProgrammeRow';
import { useCatalogue } from '../hooks/useCatalogue';
import { useCompare, useRecordComparison } from '../hooks/useCompare';
import { useLocale } from '../hooks/useLocale';
import { useToggle } from '../hooks/useToggle';

export function CompareScreen() {
  const { t, getProgrammeName } = useLocale();
  const catalogue = useCatalogue();
  const { programmes, isFull, addProgramme, removeProgramme } = useCompare();
  const picker = useToggle();
  const isComparing = programmes.length >= 2;
  useRecordComparison(isComparing);

  return (
    <Screen title={t('compare.title')} queries={[catalogue]}>
      {programmes.length > 0 && (
        <ListCard>
          {programmes.map((programme, index) => (
            <Row key={programme.id} gap="none">
              <Stack grow>
                <ProgrammeRow
                  programme={programme}
                  leading={<ColumnMarker index={index} />}
                  trailing={false}
                />
              </Stack>
              <IconButton
                icon="close"
                color="muted"
                label={t('common.removeNamed', { name: getProgrammeName(programme) })}
                onPress={() => removeProgramme(programme.id)}
              />
            </Row>
          ))}
        </ListCard>
      )}
      <QueryView queries={[catalogue]} skeleton={{ cardCount: 2, bodyHeight: 120 }}>
        {() =>
          isComparing ? (
            <CompareTable programmes={programmes} />
          ) : (
            <EmptyState
              icon="git-compare-outline"
              title={t('compare.emptyTitle')}
              message={t('compare.emptyMessage')}
            />
          )
        }
      </QueryView>
      {!isFull && (
        <Button
          variant={isComparing ? 'secondary' : 'primary'}
          icon="add"
          label={t('compare.addProgramme')}
          onPress={picker.open}
        />
      )}
      {picker.isOpen && (
        <ProgrammePicker
          title={t('compare.addProgramme')}
          isSelectable={(programme) => !programmes.includes(programme)}
          onSelect={addProgramme}
          onClose={picker.close}
        />
      )}
    </Screen>
  );
}
