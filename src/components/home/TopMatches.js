import { useNavigation } from '@react-navigation/native';

import { pickTopMatches } from '../../domain/matches';
import { useLocale } from '../../hooks/useLocale';
import { Button, ListCard, QueryView, SectionTitle, Stack } from '../common';
import { ProgrammeRow } from '../programme/ProgrammeRow';
import { ScoreRing } from '../programme/ScoreRing';

const TOP_MATCH_COUNT = 3;

export function TopMatches({ matches, catalogue }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Stack>
      <SectionTitle title={t('home.matches')}>
        <Button
          variant="link"
          label={t('home.seeAll')}
          onPress={() => navigation.navigate('Results')}
        />
      </SectionTitle>
      <QueryView queries={[matches, catalogue]}>
        {({ items }) => (
          <ListCard>
            {pickTopMatches(items, TOP_MATCH_COUNT).map(({ programme, score }) => (
              <ProgrammeRow
                key={programme.id}
                testID="top-match"
                programme={programme}
                leading={<ScoreRing score={score} />}
              />
            ))}
          </ListCard>
        )}
      </QueryView>
    </Stack>
  );
}
