import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';

import { LIMITS } from '../../constants/limits';
import { tw } from '../../constants/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PHOTO_TILE_SIZE } from './PhotoTile';

export type AddPhotoTileProps = {
  /** Fills the row while there are no photos. */
  isWide: boolean;
  hasError: boolean;
  onPress: () => void;
};

export function AddPhotoTile({
  isWide,
  hasError,
  onPress,
}: AddPhotoTileProps): ReactElement {
  return (
    <Touchable
      aria-label="Add photos"
      onPress={() => onPress()}
      style={[
        tw`items-center justify-center gap-1 rounded-card border border-dashed`,
        hasError ? tw`border-danger` : tw`border-border-strong`,
        isWide ? tw`grow bg-surface` : tw`w-21`,
        { minHeight: PHOTO_TILE_SIZE },
      ]}
    >
      <Icon glyph={Camera} size={22} color="accent" />
      <Text variant="control" color="accent">
        {isWide ? 'Add photos' : 'Add'}
      </Text>
      {isWide && (
        <Text variant="caption" color="tertiary">
          Up to {LIMITS.imageIds.maxItems}. Show any damage too.
        </Text>
      )}
    </Touchable>
  );
}
