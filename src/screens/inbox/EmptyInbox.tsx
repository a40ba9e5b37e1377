import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import type { InboxFilter } from '../../services/api/chatApi';

export function EmptyInbox({ role }: InboxFilter): ReactElement {
  const navigation = useNavigation();
  const isSelling = role === 'seller';
  return (
    <EmptyState
      icon={MessageCircle}
      title={isSelling ? 'No buyers yet' : 'No messages yet'}
      message={
        isSelling
          ? 'Questions and offers about your listings arrive here.'
          : 'Message a seller about a listing, and the conversation appears here.'
      }
    >
      <Button
        label={isSelling ? 'Sell something' : 'Browse listings'}
        onPress={() =>
          navigation.navigate('Tabs', { screen: isSelling ? 'Sell' : 'Browse' })
        }
      />
    </EmptyState>
  );
}
