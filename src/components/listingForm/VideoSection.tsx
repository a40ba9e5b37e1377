import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LIMITS } from '../../constants/limits';
import { tw } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { parseVideoId } from '../../utils/youtubeLink';
import { VideoThumbnail } from '../listing/VideoThumbnail';
import { TextField } from '../ui/TextField';
import { type FieldState, ListingField } from './ListingField';
import { validateYoutubeUrl } from './validation';

/** A link that is still being typed is not reported as invalid. */
const VALIDATION_DELAY_MS = 700;

function VideoInput({
  value: link,
  onChange,
  error,
}: FieldState<'youtubeUrl'>): ReactElement {
  const isSettled = useDebouncedValue(link, VALIDATION_DELAY_MS) === link;
  const videoId = parseVideoId(link);
  return (
    <View style={tw`gap-2.5`}>
      <TextField
        label="YouTube link"
        placeholder="Optional: a walkaround or a cold start"
        value={link}
        onChangeText={onChange}
        error={error ?? (isSettled ? validateYoutubeUrl(link) : undefined)}
        maxLength={LIMITS.youtubeUrl.maxLength}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      {videoId && (
        <View accessible role="img" aria-label="Video preview">
          <VideoThumbnail
            videoId={videoId}
            style={tw`aspect-video rounded-card`}
          />
        </View>
      )}
    </View>
  );
}

export function VideoSection(): ReactElement {
  return (
    <ListingField name="youtubeUrl" validate={validateYoutubeUrl}>
      {field => <VideoInput {...field} />}
    </ListingField>
  );
}
