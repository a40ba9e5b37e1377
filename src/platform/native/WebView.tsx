import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import NativeWebView from 'react-native-webview';

import { tw } from '../../constants/theme';
import type { WebViewProps } from '../views';

export function WebView({
  uri,
  label,
  headers,
  onError,
}: WebViewProps): ReactElement {
  return (
    <NativeWebView
      aria-label={label}
      source={{ uri, headers }}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      onError={() => onError()}
      onHttpError={() => onError()}
      onOpenWindow={({ nativeEvent }) =>
        void Linking.openURL(nativeEvent.targetUrl).catch(onError)
      }
      style={tw`bg-background`}
    />
  );
}
