import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';

import { BUSINESS_TYPE_LABELS } from '../../constants/accountLabels';
import type { Schemas } from '../../services/api/types';
import { Badge } from '../ui/Badge';

export type BusinessBadgeProps = { user: Schemas['PublicUser'] };

export function BusinessBadge({
  user: { businessType },
}: BusinessBadgeProps): ReactElement | null {
  return (
    businessType && (
      <Badge
        label={BUSINESS_TYPE_LABELS[businessType]}
        tone="accent"
        icon={Store}
      />
    )
  );
}
