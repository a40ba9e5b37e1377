import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '../../components/ui/Chip';
import { FormTextField } from '../../components/ui/FormTextField';
import { OnlineSubmitButton } from '../../components/ui/OnlineSubmitButton';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import type { SheetController } from '../../components/ui/useSheet';
import { tw } from '../../constants/theme';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { RESTRICTION_TEXTS } from './labels';
import type { Subject } from './types';
import { useDecision } from './useDecision';

export type ReasonSheetProps = { sheet: SheetController; subject: Subject };

/** Confirms a Hide or a suspension, and takes its reason. */
export function ReasonSheet({
  sheet,
  subject,
}: ReasonSheetProps): ReactElement {
  const isUser = subject.type === 'user';
  const verb = isUser ? 'Suspend' : 'Hide';
  const { consequence, suggestedReasons } = RESTRICTION_TEXTS[subject.type];
  const decision = useDecision();
  const form = useForm({ defaultValues: { reason: '' } });
  const currentReason = useWatch({ control: form.control, name: 'reason' });
  const { errors, isSubmitting } = form.formState;
  const submit = useFormSubmit(form, async ({ reason }) => {
    await decision.submit(isUser ? 'suspend' : 'hide', subject, reason);
    sheet.close();
  });

  return (
    <Sheet
      sheet={sheet}
      title={`${verb} this ${subject.type}?`}
      footer={
        <OnlineSubmitButton
          label={`${verb} ${subject.type}`}
          offlineLabel="Connect to moderate"
          variant="danger"
          error={errors.root?.message}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <Text color="secondary">
        “{subject.title}” {consequence}
      </Text>
      <View style={tw`flex-row flex-wrap gap-x-2 gap-y-2.5`}>
        {suggestedReasons.map(reason => (
          <Chip
            key={reason}
            label={reason}
            isSelected={reason === currentReason}
            onPress={() =>
              form.setValue('reason', reason, { shouldValidate: true })
            }
          />
        ))}
      </View>
      <FormTextField
        control={form.control}
        name="reason"
        rules={{ required: 'Give a reason' }}
        label="Reason"
        placeholder="Pick one above or write your own"
        returnKeyType="done"
      />
    </Sheet>
  );
}
