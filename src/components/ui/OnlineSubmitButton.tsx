import type { ReactElement } from 'react';

import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import { Button, type ButtonProps } from './Button';
import { ErrorText } from './ErrorText';

export type OnlineSubmitButtonProps = ButtonProps & {
  /** Replaces the label while offline, and says why the button is disabled. */
  offlineLabel: string;
  /** A failure that belongs to no field. */
  error?: string;
};

export function OnlineSubmitButton({
  label,
  offlineLabel,
  error,
  ...props
}: OnlineSubmitButtonProps): ReactElement {
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <>
      <ErrorText message={error} />
      <Button
        {...props}
        label={isOffline ? offlineLabel : label}
        isDisabled={isOffline}
      />
    </>
  );
}
