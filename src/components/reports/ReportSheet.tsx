import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { LIMITS } from '../../constants/limits';
import {
  REPORT_REASON_LABELS,
  REPORT_REASONS,
} from '../../constants/reportLabels';
import { tw } from '../../constants/theme';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useCreateReportMutation } from '../../services/api/moderationApi';
import type { Schemas } from '../../services/api/types';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';
import { OnlineSubmitButton } from '../ui/OnlineSubmitButton';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useShowToast } from '../ui/Toast';
import type { ItemSheet } from '../ui/useItemSheet';
import type { SheetController } from '../ui/useSheet';
import type { ReportTarget } from './useReportSheet';

type ReportValues = { reason: Schemas['ReportReason']; note: string };

type ReportFormProps = { sheet: SheetController; target: ReportTarget };

function ReportForm({ sheet, target }: ReportFormProps): ReactElement {
  const showToast = useShowToast();
  const [createReport] = useCreateReportMutation();
  const form = useForm<ReportValues>({ defaultValues: { note: '' } });
  const { errors, isSubmitting } = form.formState;
  const submit = useFormSubmit(form, async values => {
    await createReport({ ...target, ...values }).unwrap();
    sheet.closeThen(() => form.reset());
    showToast({ message: 'Report sent. A moderator will take a look.' });
  });

  return (
    <Sheet
      sheet={sheet}
      title={`Report this ${target.targetType}`}
      footer={
        <OnlineSubmitButton
          label="Send report"
          offlineLabel="Connect to report"
          error={errors.root?.message}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <Text color="secondary">
        Only moderators see who reported it.
        {target.conversationId
          ? ' They also see this user’s last five messages to you.'
          : ''}
      </Text>
      <Controller
        control={form.control}
        name="reason"
        rules={{ required: 'Choose a reason' }}
        render={({ field, fieldState }) => (
          <Field label="What’s wrong?" error={fieldState.error?.message}>
            <View
              role="radiogroup"
              aria-label="Reason"
              style={tw`flex-row flex-wrap gap-x-2 gap-y-2.5`}
            >
              {REPORT_REASONS[target.targetType].map(reason => (
                <Chip
                  key={reason}
                  role="radio"
                  label={REPORT_REASON_LABELS[reason]}
                  isSelected={reason === field.value}
                  onPress={() => field.onChange(reason)}
                />
              ))}
            </View>
          </Field>
        )}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Details (optional)"
        placeholder="What happened?"
        hint={`Up to ${LIMITS.reportNote.maxLength} characters`}
        multiline
      />
    </Sheet>
  );
}

export type ReportSheetProps = { controller: ItemSheet<ReportTarget> };

/** What was typed stays when the sheet closes, until another target is reported. */
export function ReportSheet({
  controller,
}: ReportSheetProps): ReactElement | null {
  const { sheet, item } = controller;
  return item && <ReportForm key={item.targetId} sheet={sheet} target={item} />;
}
