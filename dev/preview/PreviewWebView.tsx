import { type ReactElement, useEffect, useEffectEvent } from 'react';

import type { WebViewProps } from '../../src/platform/views';

/** An iframe reports no load failure, so a request of its own detects an unreachable host. */
export function PreviewWebView({
  uri,
  label,
  onError,
}: WebViewProps): ReactElement {
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    fetch(uri, { method: 'HEAD', mode: 'no-cors' }).catch(() => reportError());
  }, [uri]);
  return (
    <iframe
      src={uri}
      title={label}
      allow="autoplay; fullscreen"
      style={{ flex: 1, border: 0 }}
    />
  );
}
