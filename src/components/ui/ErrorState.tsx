import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../services/api/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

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
  const message = getErrorMessage(error);
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={title}
      message={message}
    >
      <Button label="Retry" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
