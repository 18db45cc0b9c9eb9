import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../../hooks/useAccount';
import { useLocale } from '../../hooks/useLocale';
import { ListRow } from '../common';

export function isMentoringOffered({ role, stage }) {
  return role === 'mentor' || stage === 'university';
}

/** Opens Mentor home for a mentor, and the application for a university student. */
export function MentoringRow() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [screen, key] =
    useAccount().role === 'mentor'
      ? ['MentorHome', 'mentorHome']
      : ['MentorApplication', 'application'];
  return (
    <ListRow
      icon="people-outline"
      title={t(`${key}.title`)}
      subtitle={t(`${key}.subtitle`)}
      onPress={() => navigation.navigate(screen)}
    />
  );
}
