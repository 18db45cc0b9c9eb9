import { useState } from 'react';

import { MethodLink } from '../components/admission/MethodLink';
import { RejectedWrites } from '../components/app/RejectedWrites';
import {
  Banner,
  Button,
  ConfirmSheet,
  EmptyState,
  IconText,
  ListScreen,
  QueryView,
  Text,
} from '../components/common';
import { renderShortlistDocument } from '../components/shortlist/shortlistDocument';
import { ShortlistItem } from '../components/shortlist/ShortlistItem';
import { listEnteredGrades } from '../domain/grades';
import { useAccount } from '../hooks/useAccount';
import { useAction } from '../hooks/useAction';
import { useCatalogue } from '../hooks/useCatalogue';
import { useAssessments, useGrades } from '../hooks/useGrades';
import { useIsOnline } from '../hooks/useIsOnline';
import { useLocale } from '../hooks/useLocale';
import { useServices } from '../hooks/useScope';
import { useShortlist } from '../hooks/useShortlist';

export function ShortlistScreen({ navigation }) {
  const locale = useLocale();
  const { t, getProgrammeName } = locale;
  const { sharing } = useServices();
  const { displayName, stage } = useAccount();
  const isOnline = useIsOnline();
  const catalogue = useCatalogue();
  const shortlist = useShortlist();
  const gradeSheet = useGrades();
  const assessments = useAssessments();
  const [programmeToRemove, setProgrammeToRemove] = useState(null);

  const { programmes } = shortlist;
  const queries = [catalogue, shortlist, gradeSheet];
  const hasGrades = assessments.size > 0;
  const lacksLikelyChoice =
    hasGrades && !programmes.some(({ id }) => assessments.get(id)?.status === 'likely');
  const pointsAction = {
    label: t('admission.title'),
    onPress: () => navigation.navigate('Points'),
  };

  const share = useAction(() => {
    const grades = hasGrades ? listEnteredGrades(gradeSheet.data) : [];
    const html = renderShortlistDocument(
      { displayName, programmes, assessments, grades, lacksLikelyChoice },
      locale,
    );
    return sharing.sharePdf('rota-shortlist.pdf', html);
  });

  function confirmRemoval() {
    shortlist.removeProgramme(programmeToRemove);
    setProgrammeToRemove(null);
  }

  function renderNotice() {
    if (programmes.length === 0) {
      const action = {
        label: t('common.exploreProgrammes'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
      };
      return (
        <EmptyState
          icon="bookmark-outline"
          title={t('shortlist.emptyTitle')}
          message={t('shortlist.emptyMessage')}
          action={action}
        />
      );
    }
    if (lacksLikelyChoice) {
      return (
        <Banner
          tone="warning"
          icon="warning-outline"
          title={t('shortlist.noLikelyTitle')}
          message={t('shortlist.noLikelyMessage')}
          actions={[pointsAction]}
        />
      );
    }
    return (
      !hasGrades &&
      stage === 'lyceum' && <Banner message={t('admission.invitation')} actions={[pointsAction]} />
    );
  }

  return (
    <ListScreen
      title={t('shortlist.title')}
      headerContent={stage === 'lyceum' && <Text color="onHeader">{t('shortlist.subtitle')}</Text>}
      queries={queries}
      list={{
        data: programmes,
        keyExtractor: ({ id }) => id,
        renderItem: (programme, index) => (
          <ShortlistItem
            programme={programme}
            assessment={assessments.get(programme.id)}
            index={index}
            itemCount={programmes.length}
            onMove={shortlist.moveProgramme}
            onRemove={() => setProgrammeToRemove(programme)}
          />
        ),
      }}
      listFooter={hasGrades && programmes.length > 0 && <MethodLink />}
      footer={
        programmes.length > 0 && (
          <Button
            icon="share-outline"
            label={t('shortlist.share')}
            isLoading={share.isPending}
            onPress={() => share.run()}
          />
        )
      }
    >
      <RejectedWrites resource="shortlist" />
      {!isOnline && shortlist.pendingWrites.length > 0 && (
        <IconText icon="cloud-upload-outline" color="muted">
          {t('writes.pending')}
        </IconText>
      )}
      <QueryView queries={queries} skeleton={{ bodyHeight: 40 }}>
        {renderNotice}
      </QueryView>
      {programmeToRemove && (
        <ConfirmSheet
          title={t('shortlist.remove')}
          message={getProgrammeName(programmeToRemove)}
          confirmLabel={t('common.remove')}
          onConfirm={confirmRemoval}
          onClose={() => setProgrammeToRemove(null)}
        />
      )}
    </ListScreen>
  );
}
