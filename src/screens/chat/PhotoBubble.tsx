import { type ReactElement, useState } from 'react';

import { PhotoViewer } from '../../components/photos/PhotoViewer';
import { Photo } from '../../components/ui/Photo';
import { Touchable } from '../../components/ui/Touchable';
import { tw } from '../../constants/theme';
import type { Schemas } from '../../services/api/types';
import { useAppSelector } from '../../store/hooks';
import { selectToken } from '../../store/sessionSlice';

/** One size for every photo, so that the list does not shift when one is sent or loads. */
export const PHOTO_BUBBLE_STYLE = tw`h-40 w-52 rounded-card`;

export type PhotoBubbleProps = { image: Schemas['ChatImage'] };

export function PhotoBubble({ image }: PhotoBubbleProps): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const headers = { Authorization: `Bearer ${useAppSelector(selectToken)}` };
  return (
    <>
      <Touchable aria-label="View photo" onPress={() => setIsViewerOpen(true)}>
        <Photo
          uri={image.thumbnailUrl}
          headers={headers}
          style={PHOTO_BUBBLE_STYLE}
        />
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer
          photos={[{ ...image, headers }]}
          index={0}
          onIndexChange={() => undefined}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}
