import { useState } from 'react';

import { DiscardGuard } from '../components/app/DiscardGuard';
import { Screen } from '../components/common';
import { StudentForm } from '../components/profile/StudentForm';
import { useLocale } from '../hooks/useLocale';

export function EditProfileScreen() {
  const { t } = useLocale();
  const [isSaved, setIsSaved] = useState(false);
  return (
    <Screen title={t('profile.details')}>
      <StudentForm
        submitLabel={t('common.save')}
        onSaved={() => setIsSaved(true)}
        renderGuard={(isDirty) => <DiscardGuard isDirty={isDirty} isFinished={isSaved} />}
      />
    </Screen>
  );
}
