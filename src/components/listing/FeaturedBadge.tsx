import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { Badge } from '../ui/Badge';

/** The label that every paid placement carries. */
export function FeaturedBadge(): ReactElement {
  return <Badge label="Featured ad" tone="featured" icon={Zap} />;
}
