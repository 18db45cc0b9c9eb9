import { useMemo, useState } from 'react';

import { AssessmentNotes } from '../components/admission/AssessmentNotes';
import { GradesCard } from '../components/admission/GradesCard';
import { LikelihoodChips } from '../components/admission/LikelihoodChips';
import { MethodLink } from '../components/admission/MethodLink';
import { RejectedWrites } from '../components/app/RejectedWrites';
import {
  ChipOptions,
  ChipScroller,
  EmptyState,
  HeroFigure,
  IconButton,
  IconText,
  ListScreen,
  OptionList,
  QueryView,
  Text,
} from '../components/common';
import { ProgrammeCard } from '../components/programme/ProgrammeCard';
import { OTHER_EXAM_FIELD, sortByFitAndReach } from '../domain/assessment';
import { filterProgrammes, findProgrammes } from '../domain/catalogue';
import { computeAverage } from '../domain/grades';
import { useAccount } from '../hooks/useAccount';
import { useCatalogue } from '../hooks/useCatalogue';
import { useAssessments, useGrades } from '../hooks/useGrades';
import { useLocale } from '../hooks/useLocale';
import { useMatches } from '../hooks/useMatches';
import { listExamFieldOptions } from '../i18n/examFieldOptions';

export function PointsScreen({ navigation }) {
  const { t, formatAverage } = useLocale();
  const account = useAccount();
  const catalogue = useCatalogue();
  const gradeSheet = useGrades();
  const assessments = useAssessments();
  const matches = useMatches('lyceum').data;
  const matchScores = useMemo(
    () => new Map(matches?.items.map(({ programmeId, score }) => [programmeId, score])),
    [matches],
  );
  const [likelihood, setLikelihood] = useState(null);

  const examField = gradeSheet.data?.examField ?? account.examField;
  const grades = gradeSheet.data?.grades ?? {};
  const average = computeAverage({ examField, grades });
  const programmes = useMemo(() => {
    const assessed = findProgrammes(
      catalogue.data,
      [...assessments.keys()].filter((id) => assessments.get(id) !== OTHER_EXAM_FIELD),
    );
    return sortByFitAndReach(
      filterProgrammes(assessed, { likelihood }, assessments),
      assessments,
      matchScores,
    );
  }, [catalogue.data, assessments, likelihood, matchScores]);

  const examFieldPicker = {
    options: listExamFieldOptions(t),
    value: examField,
    onChange: (value) => gradeSheet.saveGrades({ examField: value, grades }),
  };

  function renderProgramme(programme) {
    const assessment = assessments.get(programme.id);
    return (
      <ProgrammeCard
        programme={programme}
        score={matchScores.get(programme.id)}
        assessment={assessment}
      >
        <AssessmentNotes assessment={assessment} />
        {programme.admissionNote && (
          <IconText icon="information-circle-outline">{programme.admissionNote}</IconText>
        )}
      </ProgrammeCard>
    );
  }

  return (
    <ListScreen
      title={t('admission.title')}
      actions={
        <IconButton
          icon="list"
          color="onHeader"
          label={t('shortlist.title')}
          onPress={() => navigation.navigate('Shortlist')}
        />
      }
      hero={
        <>
          {average === null ? (
            <Text color="onHeader">
              {t(examField ? 'admission.enterGrades' : 'admission.chooseExamField')}
            </Text>
          ) : (
            <HeroFigure
              value={formatAverage(average)}
              unit={`${t('admission.average')} · ${t(`examFields.${examField}.short`)}`}
            />
          )}
          <Text variant="caption" color="onHeaderMuted">
            {t('admission.gelOnly')}
          </Text>
        </>
      }
      queries={[catalogue, gradeSheet]}
      list={{ data: programmes, keyExtractor: ({ id }) => id, renderItem: renderProgramme }}
    >
      <RejectedWrites resource="grades" />
      <QueryView queries={[catalogue, gradeSheet]} skeleton={{ cardCount: 1, bodyHeight: 180 }}>
        {() =>
          examField ? (
            <>
              <ChipScroller>
                <ChipOptions {...examFieldPicker} />
              </ChipScroller>
              <GradesCard
                examField={examField}
                grades={grades}
                onChange={(value) => gradeSheet.saveGrades({ examField, grades: value })}
              />
            </>
          ) : (
            <OptionList {...examFieldPicker} />
          )
        }
      </QueryView>
      {assessments.size > 0 && (
        <>
          <LikelihoodChips value={likelihood} onChange={setLikelihood} />
          <MethodLink />
          {programmes.length === 0 && (
            <EmptyState icon="funnel-outline" title={t('explore.empty')} />
          )}
        </>
      )}
    </ListScreen>
  );
}
