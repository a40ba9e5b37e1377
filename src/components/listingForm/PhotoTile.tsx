import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { usePlatform } from '../../platform/PlatformContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { ListingPhoto } from '../../store/listingFormValues';
import {
  selectUpload,
  type Upload,
  uploadsQueued,
} from '../../store/listingUploadsSlice';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Photo } from '../ui/Photo';
import { ProgressBar } from '../ui/ProgressBar';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const PHOTO_TILE_SIZE = 104;

const OVERLAY_STYLE = tw`absolute inset-0 items-center justify-center gap-1 rounded-card bg-scrim`;

type UploadOverlayProps = { name: string; label: string; upload: Upload };

function UploadOverlay({
  name,
  label,
  upload,
}: UploadOverlayProps): ReactElement {
  const dispatch = useAppDispatch();
  if (upload.status !== 'failed') {
    return (
      <View pointerEvents="none" style={tw`absolute inset-x-2.5 bottom-2.5`}>
        <ProgressBar
          label={`Uploading ${label}`}
          progress={upload.status === 'uploading' ? upload.progress : 0}
        />
      </View>
    );
  }
  if (!upload.canRetry) {
    return (
      <View pointerEvents="none" style={OVERLAY_STYLE}>
        <Icon glyph={CircleAlert} color="danger" />
        <Text variant="control" color="danger">
          Not usable
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`Retry ${label}`}
      onPress={() => dispatch(uploadsQueued([name]))}
      style={OVERLAY_STYLE}
    >
      <Icon glyph={RotateCw} color="danger" />
      <Text variant="control" color="danger">
        Retry
      </Text>
    </Touchable>
  );
}

export type PhotoTileProps = {
  photo: ListingPhoto;
  index: number;
  onPress: () => void;
  onRemove: () => void;
};

export function PhotoTile({
  photo,
  index,
  onPress,
  onRemove,
}: PhotoTileProps): ReactElement {
  const { photoFiles } = usePlatform();
  const upload = useAppSelector(state => selectUpload(state, photo.id));
  const label = `photo ${index + 1}`;
  return (
    <View style={{ width: PHOTO_TILE_SIZE, height: PHOTO_TILE_SIZE }}>
      <Touchable
        aria-label={`Arrange ${label}`}
        onPress={() => onPress()}
        style={tw`flex-1 justify-center overflow-hidden rounded-card bg-surface-elevated`}
      >
        {upload?.status === 'compressing' ? (
          <Spinner />
        ) : (
          <Photo
            uri={photo.url ?? photoFiles.getUri(photo.id)}
            style={tw`flex-1`}
          />
        )}
      </Touchable>
      {upload && (
        <UploadOverlay name={photo.id} label={label} upload={upload} />
      )}
      {!upload && index === 0 && (
        <View pointerEvents="none" style={tw`absolute bottom-1.5 left-1.5`}>
          <Badge label="Cover" tone="overlay" />
        </View>
      )}
      <IconButton
        label={`Remove ${label}`}
        icon={X}
        variant="overlay"
        size={26}
        onPress={onRemove}
        style={tw`absolute right-1.5 top-1.5`}
      />
    </View>
  );
}
