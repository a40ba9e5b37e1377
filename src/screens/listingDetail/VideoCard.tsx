import type { ReactElement } from 'react';
import { View } from 'react-native';

import { VideoThumbnail } from '../../components/listing/VideoThumbnail';
import { CARD_STYLE } from '../../components/ui/Card';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useSheet } from '../../components/ui/useSheet';
import { tw } from '../../constants/theme';
import { VideoPlayer, type VideoPlayerProps } from './VideoPlayer';

export function VideoCard({ videoId }: VideoPlayerProps): ReactElement {
  const sheet = useSheet();
  return (
    <View>
      <Touchable
        onPress={sheet.open}
        style={[CARD_STYLE, tw`min-h-18.5 flex-row`]}
      >
        <VideoThumbnail videoId={videoId} style={tw`w-31`} />
        <View style={tw`flex-1 justify-center px-3 py-2`}>
          <Text variant="cardTitle">Watch the video</Text>
          <Text variant="secondary" color="secondary">
            YouTube
          </Text>
        </View>
      </Touchable>
      <Sheet sheet={sheet} title="Video">
        <VideoPlayer videoId={videoId} />
      </Sheet>
    </View>
  );
}
