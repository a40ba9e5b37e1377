import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Touchable } from '../../components/ui/Touchable';
import { tw } from '../../constants/theme';
import { usePlatform } from '../../platform/PlatformContext';
import type { Schemas } from '../../services/api/types';
import { PhotoCounter } from '../../components/photos/PhotoCounter';
import { PhotoViewer } from '../../components/photos/PhotoViewer';
import {
  type PhotoUrls,
  ProgressivePhoto,
} from '../../components/photos/ProgressivePhoto';

export type PhotoCarouselProps = {
  /** Supplies the cover photo until `images` has loaded. */
  card: Schemas['ListingCard'] | undefined;
  images: PhotoUrls[] | undefined;
};

function listCoverPhotos(card: PhotoCarouselProps['card']): PhotoUrls[] {
  return card?.coverUrl && card.thumbnailUrl
    ? [{ url: card.coverUrl, thumbnailUrl: card.thumbnailUrl }]
    : [];
}

export function PhotoCarousel({
  card,
  images,
}: PhotoCarouselProps): ReactElement {
  const { Pager } = usePlatform();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const photos = images ?? listCoverPhotos(card);
  // An edit can remove the selected photo.
  const index = Math.max(0, Math.min(selectedIndex, photos.length - 1));
  return (
    <View style={tw`aspect-8/7 w-full bg-surface-elevated`}>
      <Pager index={index} onIndexChange={setSelectedIndex}>
        {photos.map((photo, photoIndex) => (
          <Touchable
            key={photo.url}
            aria-label={`Enlarge photo ${photoIndex + 1} of ${photos.length}`}
            onPress={() => setIsViewerOpen(true)}
            style={tw`flex-1`}
          >
            <ProgressivePhoto photo={photo} />
          </Touchable>
        ))}
      </Pager>
      <View pointerEvents="none" style={tw`absolute bottom-3.5 right-margin`}>
        <PhotoCounter index={index} count={photos.length} />
      </View>
      {isViewerOpen && (
        <PhotoViewer
          photos={photos}
          index={index}
          onIndexChange={setSelectedIndex}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
}
