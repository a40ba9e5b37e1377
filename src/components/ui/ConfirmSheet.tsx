import type { PropsWithChildren, ReactElement } from 'react';

import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import { Button, type ButtonVariant } from './Button';
import { ErrorText } from './ErrorText';
import { Sheet } from './Sheet';
import { Text } from './Text';
import type { SheetController } from './useSheet';

export type ConfirmSheetProps = PropsWithChildren<{
  sheet: SheetController;
  title: string;
  /** Names the object and the consequence. */
  message: string;
  confirmLabel: string;
  /** For a confirmation that needs the server: replaces `confirmLabel` offline, on a disabled button. */
  offlineLabel?: string;
  confirmVariant?: ButtonVariant;
  onConfirm: () => void;
  isLoading?: boolean;
  error?: string;
}>;

export function ConfirmSheet({
  sheet,
  title,
  message,
  confirmLabel,
  offlineLabel,
  confirmVariant = 'danger',
  onConfirm,
  isLoading,
  error,
  children,
}: ConfirmSheetProps): ReactElement {
  const isOffline = useAppSelector(selectIsOffline);
  const isDisabled = isOffline && offlineLabel !== undefined;
  return (
    <Sheet
      sheet={sheet}
      title={title}
      footer={
        <>
          <Button
            label={isDisabled ? offlineLabel : confirmLabel}
            isDisabled={isDisabled}
            variant={confirmVariant}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label="Cancel" variant="secondary" onPress={sheet.close} />
        </>
      }
    >
      <Text color="secondary">{message}</Text>
      {children}
      <ErrorText message={error} />
    </Sheet>
  );
}
