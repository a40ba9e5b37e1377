import ImageIcon from 'lucide-react-native/icons/image';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PhotoSourceSheet } from '../../components/photos/PhotoSourceSheet';
import { ErrorText } from '../../components/ui/ErrorText';
import { IconButton } from '../../components/ui/IconButton';
import { TextInput } from '../../components/ui/TextInput';
import { useSheet } from '../../components/ui/useSheet';
import { MAX_MESSAGE_LENGTH } from '../../constants/limits';
import { tw } from '../../constants/theme';
import {
  type QueueError,
  queuePhoto,
  queueText,
} from '../../services/chat/messageQueue';
import { composerChanged, selectComposerText } from '../../store/composerSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { countCharacters, formatCount } from '../../utils/text';

const MAX_PHOTO_COUNT = 5;

/** Counts code points, as the server does. `maxLength` would cut pasted text without a word. */
function getLengthError(text: string): string | undefined {
  const excessCount = countCharacters(text.trim()) - MAX_MESSAGE_LENGTH;
  return excessCount > 0
    ? `This message is ${formatCount(excessCount, 'character')} too long.`
    : undefined;
}

export type ComposerProps = { conversationId: string };

export function Composer({ conversationId }: ComposerProps): ReactElement {
  const dispatch = useAppDispatch();
  const photoSheet = useSheet();
  const text = useAppSelector(state =>
    selectComposerText(state, conversationId),
  );
  const [queueError, setQueueError] = useState<QueueError>(null);
  const lengthError = getLengthError(text);

  const setText = (value: string): void =>
    void dispatch(composerChanged({ conversationId, text: value }));

  const sendText = (): void => {
    const error = dispatch(queueText(conversationId, text));
    setQueueError(error);
    if (!error) {
      setText('');
    }
  };

  const sendPhotos = async (uris: string[]): Promise<void> => {
    setQueueError(null);
    // One at a time, since a decoded camera photo takes tens of megabytes.
    for (const uri of uris) {
      const error = await dispatch(queuePhoto(conversationId, uri));
      setQueueError(previousError => error ?? previousError);
    }
  };

  return (
    <>
      <ErrorText message={lengthError ?? queueError ?? undefined} />
      <View style={tw`flex-row items-end gap-2`}>
        <IconButton
          label="Send a photo"
          icon={ImageIcon}
          onPress={photoSheet.open}
        />
        <TextInput
          aria-label="Message"
          placeholder="Message"
          multiline
          value={text}
          onChangeText={setText}
          style={tw`max-h-30 min-h-11 rounded-card-large border border-border-strong bg-surface px-4 py-2.5 font-regular`}
        />
        <IconButton
          label="Send"
          icon={SendHorizontal}
          variant="accent"
          isDisabled={text.trim() === '' || lengthError !== undefined}
          onPress={sendText}
        />
      </View>
      <PhotoSourceSheet
        sheet={photoSheet}
        title="Send a photo"
        maxCount={MAX_PHOTO_COUNT}
        onPick={uris => void sendPhotos(uris)}
      />
    </>
  );
}
