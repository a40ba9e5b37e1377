import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getPublicName } from '../../components/account/publicName';
import { StackHeader } from '../../components/layout/StackHeader';
import { Text } from '../../components/ui/Text';
import { tw } from '../../constants/theme';
import { selectIsTyping } from '../../store/chatSlice';
import { useAppSelector } from '../../store/hooks';
import { ChatMenu, type ChatMenuProps } from './ChatMenu';

export function ChatHeader(props: ChatMenuProps): ReactElement {
  const { id, counterpart, role } = props.conversation;
  const isTyping = useAppSelector(state => selectIsTyping(state, id));
  const counterpartRole = role === 'buyer' ? 'Seller' : 'Buyer';
  return (
    <StackHeader>
      <View style={tw`flex-1`}>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {getPublicName(counterpart)}
        </Text>
        <Text variant="caption" color={isTyping ? 'accent' : 'secondary'}>
          {isTyping ? 'typing…' : counterpartRole}
        </Text>
      </View>
      <ChatMenu {...props} />
    </StackHeader>
  );
}
