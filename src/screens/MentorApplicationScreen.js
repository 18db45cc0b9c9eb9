import { Banner, EmptyState, QueryView, Screen, Text } from '../components/common';
import { ApplicationForm } from '../components/mentors/ApplicationForm';
import { DeleteReviewButton } from '../components/reviews/DeleteReviewButton';
import { useLocale } from '../hooks/useLocale';
import { useMentorProfile } from '../hooks/useMentor';

const STATUS_APPEARANCES = {
  pending: { icon: 'hourglass-outline', tone: 'warning' },
  approved: { icon: 'checkmark-circle-outline', tone: 'success' },
  suspended: { icon: 'pause-circle-outline', tone: 'danger' },
};

export function MentorApplicationScreen({ navigation }) {
  const { t } = useLocale();
  const profile = useMentorProfile();

  function renderApplication({ application, review }) {
    if (!application || application.status === 'rejected') {
      return (
        <>
          {application && (
            <Banner
              tone="danger"
              title={t('application.rejected')}
              message={application.rejectionReason}
            />
          )}
          <ApplicationForm previousApplication={application} />
        </>
      );
    }
    const { status } = application;
    const action = status === 'approved' && {
      label: t('mentorHome.title'),
      onPress: () => navigation.replace('MentorHome'),
    };
    return (
      <>
        <EmptyState
          {...STATUS_APPEARANCES[status]}
          title={t(`application.${status}.title`)}
          message={t(`application.${status}.message`)}
          action={action}
        />
        {status === 'suspended' && review && (
          <DeleteReviewButton programmeId={application.programmeId} />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('application.title')}
      headerContent={<Text color="onHeader">{t('application.subtitle')}</Text>}
      queries={[profile]}
    >
      <QueryView queries={[profile]}>{renderApplication}</QueryView>
    </Screen>
  );
}
