import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../services/api/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export type ErrorStateProps = {
  title: string;
  error: unknown;
  onRetry: () => void;
};

export function ErrorState({
  title,
  error,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={title}
      message={getErrorMessage(error)}
    >
      <Button label="Retry" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
