import { useController, useForm } from 'react-hook-form';

import { useAction } from '../../hooks/useAction';
import { useProgrammeLabel } from '../../hooks/useCatalogue';
import { useLocale } from '../../hooks/useLocale';
import { useSubmitApplication } from '../../hooks/useMentor';
import { useServices } from '../../hooks/useScope';
import { useToggle } from '../../hooks/useToggle';
import { DiscardGuard } from '../app/DiscardGuard';
import { Button, FormGroup, FormTextField, ListCard, ListRow, Stack } from '../common';
import { ProgrammePicker } from '../programme/ProgrammePicker';

const PROOF_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];
const MAX_PROOF_BYTES = 5 * 1024 * 1024;

function DepartmentField({ control }) {
  const { t } = useLocale();
  const picker = useToggle();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'programmeId', rules: { required: t('form.required') } });
  const programmeLabel = useProgrammeLabel(value);
  return (
    <FormGroup label={t('application.department')} error={fieldState.error?.message}>
      <ListCard>
        <ListRow
          icon="school-outline"
          title={programmeLabel ?? t('application.chooseDepartment')}
          onPress={picker.open}
        />
      </ListCard>
      {picker.isOpen && (
        <ProgrammePicker
          title={t('application.department')}
          isSelectable={({ type }) => type === 'department'}
          onSelect={onChange}
          onClose={picker.close}
        />
      )}
    </FormGroup>
  );
}

function ProofField({ control }) {
  const { t } = useLocale();
  const { pickDocument } = useServices();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'proof',
    rules: {
      required: t('form.required'),
      validate: ({ size }) => (size > MAX_PROOF_BYTES ? t('errors.proof_too_large') : true),
    },
  });
  const picking = useAction(async () => onChange((await pickDocument(PROOF_TYPES)) ?? value));
  return (
    <FormGroup
      label={t('application.proof')}
      hint={t('application.proofHint')}
      error={fieldState.error?.message}
    >
      <ListCard>
        <ListRow
          icon="document-attach-outline"
          title={value?.name ?? t('application.chooseFile')}
          onPress={() => picking.run()}
        />
      </ListCard>
    </FormGroup>
  );
}

export function ApplicationForm({ previousApplication }) {
  const { t } = useLocale();
  const submission = useSubmitApplication();
  const { programmeId = null, bio = '' } = previousApplication ?? {};
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { programmeId, bio, proof: null },
  });
  return (
    <Stack gap="xl">
      <DepartmentField control={control} />
      <FormTextField
        control={control}
        name="bio"
        label={t('application.bio')}
        placeholder={t('application.bioPlaceholder')}
        multiline
        minLength={20}
        maxLength={500}
      />
      <ProofField control={control} />
      <Button
        label={t('application.submit')}
        isLoading={submission.isPending}
        onPress={handleSubmit(submission.run)}
      />
      <DiscardGuard isDirty={formState.isDirty} />
    </Stack>
  );
}
