import type { PropsWithChildren, ReactElement } from 'react';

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
  confirmVariant = 'danger',
  onConfirm,
  isLoading,
  error,
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      sheet={sheet}
      title={title}
      footer={
        <>
          <Button
            label={confirmLabel}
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
