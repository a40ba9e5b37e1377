import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import type { CachedImageProps } from '../../src/platform/types';

async function fetchObjectUrl(
  uri: string,
  authorization: string,
): Promise<string> {
  const response = await fetch(uri, {
    headers: { Authorization: authorization },
  });
  return URL.createObjectURL(await response.blob());
}

/** An img element cannot send headers, so a private image is fetched into an object URL. */
export function PreviewImage({
  uri,
  headers,
  resizeMode = 'cover',
  onLoad,
  onError,
}: CachedImageProps): ReactElement {
  const authorization = headers?.Authorization;
  const [objectUrl, setObjectUrl] = useState<string>();
  const [failedUri, setFailedUri] = useState<string>();
  const reportError = useEffectEvent(() => onError?.());
  useEffect(() => {
    if (authorization) {
      fetchObjectUrl(uri, authorization).then(setObjectUrl, () =>
        reportError(),
      );
    }
  }, [uri, authorization]);
  return (
    <img
      alt=""
      src={authorization ? objectUrl : uri}
      draggable={false}
      onLoad={onLoad}
      // A phone draws nothing for a failed image; a browser draws an icon.
      hidden={failedUri === uri}
      onError={() => {
        setFailedUri(uri);
        onError?.();
      }}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: resizeMode,
      }}
    />
  );
}
