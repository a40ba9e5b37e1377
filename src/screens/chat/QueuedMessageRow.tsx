import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Photo } from '../../components/ui/Photo';
import { Text } from '../../components/ui/Text';
import { tw } from '../../constants/theme';
import { usePlatform } from '../../platform/PlatformContext';
import { retryMessage } from '../../services/chat/messageQueue';
import { selectIsSocketConnected } from '../../store/chatSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  messageDequeued,
  type QueuedMessage,
} from '../../store/messageQueueSlice';
import { MessageFooter, TextBubble } from './Bubble';
import { PHOTO_BUBBLE_STYLE } from './PhotoBubble';

export type QueuedMessageRowProps = { message: QueuedMessage };

function SendFailure({ message }: QueuedMessageRowProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <>
      <Text
        role="alert"
        variant="secondary"
        color="danger"
        style={tw`max-w-[80%] text-right`}
      >
        Not sent. {message.failureReason}
      </Text>
      <View style={tw`flex-row gap-2`}>
        <Button
          label="Delete"
          variant="danger"
          size="small"
          onPress={() => dispatch(messageDequeued(message.clientId))}
        />
        <Button
          label="Retry"
          variant="secondary"
          size="small"
          onPress={() => dispatch(retryMessage(message.clientId))}
        />
      </View>
    </>
  );
}

export function QueuedMessageRow({
  message,
}: QueuedMessageRowProps): ReactElement {
  const { photoFiles } = usePlatform();
  const isConnected = useAppSelector(selectIsSocketConnected);
  return (
    <View style={tw`items-end gap-1.5`}>
      {message.photoName !== null && (
        <Photo
          uri={photoFiles.getUri(message.photoName)}
          style={[PHOTO_BUBBLE_STYLE, tw`opacity-70`]}
        />
      )}
      {message.text !== null && (
        <TextBubble text={message.text} isOwn isPending />
      )}
      {message.failureReason === null ? (
        <MessageFooter
          icon={Clock}
          label={isConnected ? 'Sending' : 'Waiting for a connection'}
        />
      ) : (
        <SendFailure message={message} />
      )}
    </View>
  );
}
