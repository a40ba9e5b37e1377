import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import {
  EmptyState,
  type EmptyStateProps,
} from '../../components/ui/EmptyState';
import type { MyListingFilter } from '../../services/api/myListingsApi';

const CONTENT_BY_STATUS: Record<MyListingFilter['status'], EmptyStateProps> = {
  active: {
    icon: Tag,
    title: 'Nothing on sale',
    message:
      'Somebody is hunting for that part on your shelf. Posting is free.',
  },
  sold: {
    icon: Handshake,
    title: 'No sales yet',
    message: 'Listings you mark as sold move here, ready to relist or copy.',
  },
  hidden: {
    icon: ShieldCheck,
    tone: 'success',
    title: 'Nothing hidden',
    message: 'If a moderator hides one of your listings, you’ll find it here.',
  },
};

export type EmptyGroupProps = MyListingFilter & { onClearSearch: () => void };

export function EmptyGroup({
  status,
  q,
  onClearSearch,
}: EmptyGroupProps): ReactElement {
  const navigation = useNavigation();
  if (q !== '') {
    return (
      <EmptyState
        icon={Search}
        title="No matches"
        message={`None of your ${status} listings match “${q}”.`}
      >
        <Button
          label="Clear search"
          variant="secondary"
          onPress={onClearSearch}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState {...CONTENT_BY_STATUS[status]}>
      {status === 'active' && (
        <Button
          label="Post a listing"
          onPress={() => navigation.navigate('Tabs', { screen: 'Sell' })}
        />
      )}
    </EmptyState>
  );
}
