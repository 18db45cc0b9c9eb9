import { AdmissionCard } from '../components/admission/AdmissionCard';
import { CareersCard } from '../components/careers/CareersCard';
import {
  Banner,
  Button,
  EmptyState,
  ListCard,
  ListRow,
  QueryView,
  Row,
  Screen,
} from '../components/common';
import { CompareButton } from '../components/compare/CompareButton';
import { CompareTray } from '../components/compare/CompareTray';
import { AboutCard } from '../components/programme/AboutCard';
import { CutoffCard } from '../components/programme/CutoffCard';
import { MatchCard } from '../components/programme/MatchCard';
import { ProgrammeActions } from '../components/programme/ProgrammeActions';
import { ProgrammeHero } from '../components/programme/ProgrammeHero';
import { ReviewsCard } from '../components/reviews/ReviewsCard';
import { useCatalogue } from '../hooks/useCatalogue';
import { useLocale } from '../hooks/useLocale';

export function ProgrammeScreen({ navigation, route }) {
  const { programmeId } = route.params;
  const { t, getProgrammeName, describeProvider } = useLocale();
  const catalogue = useCatalogue();
  const programme = catalogue.data?.programmesById.get(programmeId);

  if (!programme) {
    return (
      <Screen queries={[catalogue]}>
        <QueryView queries={[catalogue]} skeleton={{ bodyHeight: 120 }}>
          {() => <EmptyState icon="school-outline" title={t('errors.programme_not_found')} />}
        </QueryView>
      </Screen>
    );
  }

  const isDepartment = programme.type === 'department';

  function askAdvisor() {
    const text = t('advisor.askAbout', {
      name: getProgrammeName(programme),
      provider: describeProvider(programme),
    });
    navigation.popTo('Tabs', {
      screen: 'Advisor',
      params: { draft: { text, programmeId }, requestedAt: Date.now() },
    });
  }

  return (
    <Screen
      actions={<ProgrammeActions programme={programme} />}
      hero={<ProgrammeHero programme={programme} />}
      scrolledTitle={getProgrammeName(programme)}
      queries={[catalogue]}
      tray={<CompareTray />}
      footer={
        <Row wrap>
          <CompareButton programme={programme} style={{ flexGrow: 1 }} />
          {isDepartment && (
            <Button
              isCompact
              icon="videocam-outline"
              label={t('booking.title')}
              style={{ flexGrow: 2 }}
              onPress={() => navigation.navigate('MentorBooking', { programmeId })}
            />
          )}
        </Row>
      }
    >
      {isDepartment && <CutoffCard programme={programme} />}
      {programme.admissionNote && (
        <Banner title={t('admission.note')} message={programme.admissionNote} />
      )}
      <AdmissionCard programme={programme} />
      <MatchCard programme={programme} />
      <AboutCard
        programme={programme}
        studyField={catalogue.data.studyFieldsByCode.get(programme.studyField)}
      />
      {programme.studyField && <CareersCard programme={programme} />}
      {isDepartment && <ReviewsCard programmeId={programmeId} />}
      <ListCard>
        <ListRow
          icon="chatbubble-ellipses-outline"
          title={t('advisor.ask')}
          subtitle={t('advisor.askSubtitle')}
          onPress={askAdvisor}
        />
      </ListCard>
    </Screen>
  );
}
