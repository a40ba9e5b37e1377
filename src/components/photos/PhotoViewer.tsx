import {
  Zoomable,
  type ZoomableRef,
  ZOOM_TYPE,
} from '@likashefqet/react-native-image-zoom';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useRef, useState } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../ui/IconButton';
import { tw } from '../../constants/theme';
import { usePlatform } from '../../platform/PlatformContext';
import { PhotoCounter } from './PhotoCounter';
import { type PhotoUrls, ProgressivePhoto } from './ProgressivePhoto';

type ZoomablePhotoProps = {
  photo: PhotoUrls;
  onZoomChange: (isZoomed: boolean) => void;
};

function ZoomablePhoto({
  photo,
  onZoomChange,
}: ZoomablePhotoProps): ReactElement {
  const zoomableRef = useRef<ZoomableRef>(null);
  const getScale = (): number =>
    zoomableRef.current?.getInfo().transformations.scale ?? 1;
  return (
    <View style={tw`flex-1 overflow-hidden`}>
      <Zoomable
        ref={zoomableRef}
        isDoubleTapEnabled
        onPinchStart={() => onZoomChange(true)}
        onPinchEnd={() => onZoomChange(getScale() > 1)}
        onDoubleTap={type => onZoomChange(type === ZOOM_TYPE.ZOOM_IN)}
      >
        <ProgressivePhoto photo={photo} resizeMode="contain" />
      </Zoomable>
    </View>
  );
}

export type PhotoViewerProps = {
  photos: PhotoUrls[];
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
};

/** Full-screen photos. While one is zoomed, a drag moves it and does not turn the page. */
export function PhotoViewer({
  photos,
  index,
  onIndexChange,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { Pager } = usePlatform();
  const insets = useSafeAreaInsets();
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <Modal
      aria-label="Photos"
      animationType="fade"
      transparent
      statusBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={tw`flex-1 bg-background`}>
        <Pager
          index={index}
          onIndexChange={onIndexChange}
          isScrollEnabled={!isZoomed}
        >
          {photos.map(photo => (
            <ZoomablePhoto
              key={photo.url}
              photo={photo}
              onZoomChange={setIsZoomed}
            />
          ))}
        </Pager>
        <View
          pointerEvents="box-none"
          style={[
            tw`flex-row items-center justify-between px-margin`,
            { paddingTop: Math.max(insets.top, 8) + 6 },
          ]}
        >
          <IconButton label="Close photos" icon={X} onPress={onClose} />
          <PhotoCounter index={index} count={photos.length} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
