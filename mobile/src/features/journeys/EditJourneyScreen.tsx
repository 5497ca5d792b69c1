import { useLocalSearchParams } from 'expo-router';
import { useFormik } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { LeaveGuard } from '@/components/LeaveGuard';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextButton } from '@/components/TextButton';
import { bindTextField, TextField } from '@/components/TextField';
import type { Journey } from '@/domain/journeys';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useFormat } from '@/i18n/useFormat';
import { useAccountState } from '@/providers/accountContext';
import { getChangedFields } from '@/storage/operations';

import { CoachProfileFields } from './CoachProfileFields';
import { DailyGoalField } from './DailyGoalField';
import { toFormValues, toJourneyFields, validateFormValues } from './journeyFormValues';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { useUpdateJourney } from './useUpdateJourney';
import { useLeaveWhen } from '@/components/useLeaveWhen';
import { submitLongForm } from '@/components/submitLongForm';
import { PartnerNameField } from './PartnerNameField';

function JourneyForm({ journey }: { journey: Journey }): ReactNode {
  const { t } = useTranslation();
  const { formatLanguageLabel } = useFormat();
  const { mutate: updateJourney, isPending, isSuccess } = useUpdateJourney(journey.id);
  const [isConfirmingArchive, setIsConfirmingArchive] = useState(false);
  const [initialValues] = useState(toFormValues(journey));
  const form = useFormik({
    initialValues,
    validate: validateFormValues,
    // Only the edited fields are written, so another device's edit of the others survives.
    onSubmit: (values) =>
      updateJourney(getChangedFields(toJourneyFields(initialValues), toJourneyFields(values))),
  });

  useLeaveWhen(isSuccess);

  return (
    <Screen
      layout="form"
      header={
        <ScreenHeader
          title={t('journeys.edit')}
          subtitle={formatLanguageLabel(journey.targetLang)}
        />
      }
      footer={
        <Button
          label={t('common.save')}
          isBusy={isPending}
          onPress={() => void submitLongForm(form)}
        />
      }
    >
      <ReadOnlyNotice journey={journey} />
      <Card className="gap-4 p-4">
        <TextField label={t('journeys.name')} {...bindTextField(form, 'name')} />
        <PartnerNameField form={form} />
        <DailyGoalField
          value={form.values.dailyGoalMin}
          onChange={(goal) => void form.setFieldValue('dailyGoalMin', goal)}
        />
      </Card>
      <CoachProfileFields form={form} />
      {journey.status === 'active' && (
        <TextButton
          label={t('journeys.archive.action')}
          icon="box-archive"
          tone="danger"
          onPress={() => setIsConfirmingArchive(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirmingArchive}
        title={t('journeys.archive.title', { name: journey.name })}
        message={t('journeys.archive.message')}
        confirmLabel={t('journeys.archive.confirm')}
        onConfirm={() => {
          setIsConfirmingArchive(false);
          updateJourney({ status: 'archived' });
        }}
        onCancel={() => setIsConfirmingArchive(false)}
      />
      <LeaveGuard isActive={form.dirty && !isSuccess} />
    </Screen>
  );
}

export function EditJourneyScreen(): ReactNode {
  const { journeyId } = useLocalSearchParams<{ journeyId: string }>();
  const journey = useAccountState().journeys.find(({ id }) => id === journeyId);
  return journey ? <JourneyForm journey={journey} /> : <NotFoundScreen />;
}
