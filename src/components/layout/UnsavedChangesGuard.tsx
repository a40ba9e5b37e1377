import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useFormState } from 'react-hook-form';

import { ConfirmSheet } from '../ui/ConfirmSheet';
import { useSheet } from '../ui/useSheet';

export type UnsavedChangesGuardProps = { message: string; isSaved: boolean };

/** Asks before Back or the swipe gesture leaves a changed form. */
export function UnsavedChangesGuard({
  message,
  isSaved,
}: UnsavedChangesGuardProps): ReactElement {
  const navigation = useNavigation();
  const { isDirty } = useFormState();
  const sheet = useSheet();
  const blockedAction = useRef<NavigationAction>(null);

  usePreventRemove(isDirty && !isSaved, ({ data }) => {
    blockedAction.current = data.action;
    sheet.open();
  });

  const leaveScreen = (): void => {
    if (blockedAction.current) {
      navigation.dispatch(blockedAction.current);
    }
  };

  return (
    <ConfirmSheet
      sheet={sheet}
      title="Discard your changes?"
      message={message}
      confirmLabel="Discard changes"
      onConfirm={() => sheet.closeThen(leaveScreen)}
    />
  );
}
