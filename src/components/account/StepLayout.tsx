import { usePreventRemove } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import type { FieldValues, FormState } from 'react-hook-form';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { ActionBar } from '../layout/ActionBar';
import { FormScrollView } from '../layout/FormScrollView';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../layout/StackHeader';
import { Button, type ButtonVariant } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { tw } from '../../constants/theme';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import { SIGN_UP_STEPS, type SignUpStep, StepProgress } from './StepProgress';

export type StepLayoutProps = PropsWithChildren<{
  /** Omitted outside the sign-up, which hides the progress bar. */
  step?: SignUpStep;
  title: string;
  description: ReactNode;
  formState: Pick<
    FormState<FieldValues>,
    'errors' | 'isSubmitting' | 'submitCount'
  >;
  /** A last field that cannot take focus, so that its error has to be scrolled into view. */
  lastFieldName?: string;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  isSubmitDisabled?: boolean;
  onSubmit: () => void;
  /** Replaces closing the screen, for the Back button and for the system's back gesture. */
  onBack?: () => void;
}>;

export function StepLayout({
  step,
  title,
  description,
  formState,
  lastFieldName,
  submitLabel,
  submitVariant,
  isSubmitDisabled = false,
  onSubmit,
  onBack,
  children,
}: StepLayoutProps): ReactElement {
  const isOffline = useAppSelector(selectIsOffline);
  const stepNumber = step && SIGN_UP_STEPS.indexOf(step) + 1;
  usePreventRemove(onBack !== undefined, () => onBack?.());
  useAnnouncement(title);

  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const { errors, submitCount } = formState;
  const isOnlyLastFieldInvalid = Object.keys(errors).join() === lastFieldName;
  useEffect(() => {
    if (isOnlyLastFieldInvalid) {
      scrollView.current?.scrollToEnd();
    }
  }, [isOnlyLastFieldInvalid, submitCount]);

  return (
    <Screen offlineDetail="Connect to continue">
      <StackHeader>
        {stepNumber && (
          <Text
            aria-hidden
            variant="figure"
            color="secondary"
            style={tw`flex-1 text-right font-mono`}
          >
            {stepNumber} / {SIGN_UP_STEPS.length}
          </Text>
        )}
      </StackHeader>
      {stepNumber && <StepProgress stepNumber={stepNumber} />}
      <FormScrollView ref={scrollView}>
        <View style={tw`mb-1.5 mt-5.5 gap-2.5`}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="secondary">{description}</Text>
        </View>
        {children}
      </FormScrollView>
      <ActionBar>
        <ErrorText message={formState.errors.root?.message} />
        <Button
          label={submitLabel}
          variant={submitVariant}
          isLoading={formState.isSubmitting}
          isDisabled={isSubmitDisabled || isOffline}
          onPress={onSubmit}
        />
      </ActionBar>
    </Screen>
  );
}
