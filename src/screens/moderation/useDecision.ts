import { useShowToast } from '../../components/ui/Toast';
import { useShowError } from '../../components/ui/useShowError';
import { TARGET_TYPE_LABELS } from '../../constants/reportLabels';
import { useCreateModerationActionMutation } from '../../services/api/moderationApi';
import { OUTCOME_LABELS } from './labels';
import type { ActionType, Subject } from './types';

function describeOutcome(type: ActionType, subject: Subject): string {
  const name =
    type === 'dismiss' ? 'Reports' : TARGET_TYPE_LABELS[subject.type];
  return `${name} ${OUTCOME_LABELS[type].toLowerCase()}.`;
}

export type Decision = {
  /** Rejects on failure, for a form that shows the error itself. */
  submit: (
    type: ActionType,
    subject: Subject,
    reason?: string,
  ) => Promise<void>;
  /** Shows a failure in a toast. */
  apply: (type: ActionType, subject: Subject) => void;
  isPending: (type: ActionType, subject: Subject) => boolean;
};

export function useDecision(): Decision {
  const showToast = useShowToast();
  const showError = useShowError();
  const [createAction, { isLoading, originalArgs }] =
    useCreateModerationActionMutation();

  const submit: Decision['submit'] = async (type, subject, reason = '') => {
    await createAction({
      type,
      reason,
      targetType: subject.type,
      targetId: subject.id,
    }).unwrap();
    const undo = (): void =>
      apply(type === 'hide' ? 'restore' : 'reinstate', subject);
    const canUndo = type === 'hide' || type === 'suspend';
    showToast({
      message: describeOutcome(type, subject),
      action: canUndo ? { label: 'Undo', onPress: undo } : undefined,
    });
  };

  const apply: Decision['apply'] = (type, subject) => {
    submit(type, subject).catch(showError);
  };

  return {
    submit,
    apply,
    isPending: (type, subject) =>
      isLoading &&
      originalArgs?.type === type &&
      originalArgs.targetId === subject.id,
  };
}
