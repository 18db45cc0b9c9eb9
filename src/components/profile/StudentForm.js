import { Controller, useForm, useWatch } from 'react-hook-form';

import { getAthensDay } from '../../domain/athensTime';
import { STAGES } from '../../domain/matches';
import {
  computeExamYear,
  listExamYears,
  LYCEUM_YEARS,
  UNIVERSITY_YEARS,
} from '../../domain/schoolYear';
import { useAccount, useUpdateAccount } from '../../hooks/useAccount';
import { useGrades } from '../../hooks/useGrades';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { listExamFieldOptions } from '../../i18n/examFieldOptions';
import {
  Button,
  FormChips,
  FormGroup,
  FormTextField,
  Icon,
  ListCard,
  ListRow,
  OptionList,
  Stack,
} from '../common';

const STAGE_ICONS = {
  lyceum: 'book-outline',
  university: 'school-outline',
  graduate: 'ribbon-outline',
};

function getStageDefaults(stage, today) {
  const schoolYear = { lyceum: LYCEUM_YEARS.at(-1), university: 1, graduate: null }[stage];
  const examYear = stage === 'lyceum' ? computeExamYear(schoolYear, today) : null;
  return { stage, schoolYear, examYear, examField: null };
}

function AgeConfirmation({ control }) {
  const { t } = useLocale();
  return (
    <Controller
      control={control}
      name="ageConfirmed"
      rules={{ required: t('onboarding.ageRequired') }}
      render={({ field: { value, onChange }, fieldState }) => (
        <FormGroup error={fieldState.error?.message}>
          <ListCard>
            <ListRow
              role="checkbox"
              aria-checked={value}
              title={t('onboarding.age')}
              trailing={<Icon name={value ? 'checkbox' : 'square-outline'} size={26} />}
              onPress={() => onChange(!value)}
            />
          </ListCard>
        </FormGroup>
      )}
    />
  );
}

/** The onboarding answers. `renderGuard` receives whether any of them is unsaved. */
export function StudentForm({ submitLabel, onSaved, renderGuard }) {
  const { t } = useLocale();
  const today = getAthensDay(useNow());
  const { displayName, stage, schoolYear, examField, examYear, ageConfirmed } = useAccount();
  const gradeSheet = useGrades();
  const update = useUpdateAccount(['matches', 'deadlines']);
  const savedAnswers = stage
    ? { stage, schoolYear, examField, examYear }
    : getStageDefaults('lyceum', today);
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: { ...savedAnswers, displayName: displayName ?? '', ageConfirmed },
  });
  const values = useWatch({ control });

  function selectStage(newStage) {
    const answers = newStage === stage ? savedAnswers : getStageDefaults(newStage, today);
    Object.entries(answers).forEach(([name, value]) =>
      setValue(name, value, { shouldDirty: true }),
    );
  }

  async function saveAnswers(answers) {
    if (!(await update.run(answers))) return;
    if (answers.examField !== examField && gradeSheet.data?.examField) {
      gradeSheet.saveGrades({ ...gradeSheet.data, examField: answers.examField });
    }
    onSaved();
  }

  return (
    <Stack gap="xl">
      <FormTextField
        control={control}
        name="displayName"
        label={t('onboarding.name')}
        maxLength={50}
        autoComplete="given-name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <FormGroup label={t('onboarding.stage')}>
        <OptionList
          options={STAGES.map((value) => ({
            value,
            icon: STAGE_ICONS[value],
            label: t(`stages.${value}.answer`),
          }))}
          value={values.stage}
          onChange={selectStage}
        />
      </FormGroup>
      {values.stage === 'university' && (
        <FormChips
          control={control}
          name="schoolYear"
          label={t('onboarding.universityYear')}
          options={UNIVERSITY_YEARS.map((value) => ({
            value,
            label: t('onboarding.year', { year: value }),
          }))}
        />
      )}
      {values.stage === 'lyceum' && (
        <>
          <FormChips
            control={control}
            name="schoolYear"
            label={t('onboarding.lyceumYear')}
            options={LYCEUM_YEARS.map((value) => ({ value, label: t(`lyceumYears.${value}`) }))}
            onChange={(value) => setValue('examYear', computeExamYear(value, today))}
          />
          <FormChips
            control={control}
            name="examYear"
            label={t('onboarding.examYear')}
            options={listExamYears(today, examYear).map((value) => ({
              value,
              label: String(value),
            }))}
          />
          <FormGroup label={t('onboarding.examField')}>
            <OptionList
              options={[
                ...listExamFieldOptions(t),
                {
                  value: null,
                  label: t('onboarding.undecided'),
                  description: t('onboarding.undecidedHint'),
                },
              ]}
              value={values.examField}
              onChange={(value) => setValue('examField', value, { shouldDirty: true })}
            />
          </FormGroup>
        </>
      )}
      {!ageConfirmed && <AgeConfirmation control={control} />}
      <Button
        label={submitLabel}
        isLoading={update.isPending}
        onPress={handleSubmit(saveAnswers)}
      />
      {renderGuard?.(formState.isDirty)}
    </Stack>
  );
}
