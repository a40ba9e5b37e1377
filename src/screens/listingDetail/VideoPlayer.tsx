import ExternalLink from 'lucide-react-native/icons/external-link';
import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactElement, useState } from 'react';
import { Linking, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { Text } from '../../components/ui/Text';
import { tw } from '../../constants/theme';
import { usePlatform } from '../../platform/PlatformContext';

/** YouTube refuses to play, with error 152 or 153, unless the Referer names the application id. */
const EMBED_HEADERS = { Referer: 'https://com.boltyard.app' };

export type VideoPlayerProps = { videoId: string };

/** A video whose owner forbids embedding fails without an event, so the link is always offered. */
export function VideoPlayer({ videoId }: VideoPlayerProps): ReactElement {
  const { WebView } = usePlatform();
  const [hasFailed, setHasFailed] = useState(false);
  const reportFailure = (): void => setHasFailed(true);
  const watchUrl = `https://www.youtube.com/watch?v=${videoId}`;
  return (
    <>
      {/* YouTube requires a player of at least 200 by 200 points. */}
      <Card style={tw`h-51`}>
        {hasFailed ? (
          <View style={tw`flex-1 items-center justify-center gap-3`}>
            <IconCircle icon={VideoOff} />
            <Text color="secondary">The video can’t play here.</Text>
          </View>
        ) : (
          <WebView
            label="YouTube player"
            uri={`https://www.youtube.com/embed/${videoId}?autoplay=1&playsinline=1&rel=0`}
            headers={EMBED_HEADERS}
            onError={reportFailure}
          />
        )}
      </Card>
      <Button
        label="Open in YouTube"
        icon={ExternalLink}
        variant={hasFailed ? 'primary' : 'secondary'}
        onPress={() => void Linking.openURL(watchUrl).catch(reportFailure)}
      />
    </>
  );
}
