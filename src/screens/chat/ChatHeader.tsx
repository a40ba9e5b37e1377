import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getPublicName } from '../../components/account/publicName';
import { StackHeader } from '../../components/layout/StackHeader';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { tw } from '../../constants/theme';
import { selectIsTyping } from '../../store/chatSlice';
import { useAppSelector } from '../../store/hooks';
import { ChatMenu, type ChatMenuProps } from './ChatMenu';

export function ChatHeader(props: ChatMenuProps): ReactElement {
  const { id, counterpart, role } = props.conversation;
  const navigation = useNavigation();
  const isTyping = useAppSelector(state => selectIsTyping(state, id));
  const counterpartRole = role === 'buyer' ? 'Seller' : 'Buyer';
  return (
    <StackHeader>
      <Touchable
        role="link"
        onPress={() =>
          navigation.navigate('Seller', { sellerId: counterpart.id })
        }
        style={tw`min-h-11 flex-1 justify-center`}
      >
        <Text role="heading" variant="heading" numberOfLines={1}>
          {getPublicName(counterpart)}
        </Text>
        <Text variant="caption" color={isTyping ? 'accent' : 'secondary'}>
          {isTyping ? 'typing…' : counterpartRole}
        </Text>
      </Touchable>
      <ChatMenu {...props} />
    </StackHeader>
  );
}
