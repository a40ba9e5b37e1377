import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import {
  type LayoutChangeEvent,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';

import { tw } from '../../constants/theme';
import { Text } from '../ui/Text';
import { MapGestureArea } from './MapGestureArea';
import {
  type Bounds,
  fitCamera,
  getVisibleBounds,
  type Region,
  type Size,
} from './projection';
import { TileLayer } from './TileLayer';
import { SAMPLE_DISTANCE, useSampledCamera } from './useSampledCamera';
import { getCamera, useNewViewport, ViewportContext } from './viewport';

const ATTRIBUTION = '© OpenStreetMap contributors · GeoNames';
/** How long the camera rests before the visible area is reported. */
const SETTLE_DELAY_MS = 200;

export type VisibleArea = { bounds: Bounds; zoom: number };

export type MapInteraction = {
  onPress: () => void;
  onVisibleAreaChange: (area: VisibleArea) => void;
};

/** The children are MapMarkers. They and `overlay` may call useViewport. */
export type TileMapProps = PropsWithChildren<{
  label: string;
  initialRegion: Region;
  /** Without it the map is a picture that leaves touches to its parent. */
  interaction?: MapInteraction;
  /** The height that a floating bar covers. Tiles continue under it. */
  bottomInset?: number;
  /** Controls and cards, laid out at the bottom, above the attribution. */
  overlay?: ReactNode;
  style: StyleProp<ViewStyle>;
}>;

function MeasuredMap({
  label,
  initialRegion,
  interaction,
  bottomInset = 0,
  overlay,
  size,
  children,
}: Omit<TileMapProps, 'style'> & { size: Size }): ReactElement {
  const [initialCamera] = useState(() => fitCamera(initialRegion, size));
  const viewport = useNewViewport(initialCamera, size);
  const sampledCamera = useSampledCamera(viewport, initialCamera);

  const reportVisibleArea = useEffectEvent(() => {
    const camera = getCamera(viewport);
    const bounds = getVisibleBounds(camera, size);
    interaction?.onVisibleAreaChange({ bounds, zoom: camera.zoom });
  });
  useEffect(() => reportVisibleArea(), [size]);
  useEffect(() => {
    const timer = setTimeout(() => reportVisibleArea(), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [sampledCamera]);

  const margin = interaction ? 2 * SAMPLE_DISTANCE : 0;
  const tiles = (
    <TileLayer
      camera={sampledCamera}
      size={{
        width: size.width + 2 * margin,
        height: size.height + 2 * Math.max(margin, bottomInset),
      }}
      hasBackdrop={interaction !== undefined}
    />
  );
  return (
    <ViewportContext value={viewport}>
      {interaction ? (
        <MapGestureArea
          label={label}
          tiles={tiles}
          onPress={interaction.onPress}
        >
          {children}
        </MapGestureArea>
      ) : (
        <View accessible role="img" aria-label={label} style={tw`flex-1`}>
          {tiles}
          {children}
        </View>
      )}
      <View
        pointerEvents="box-none"
        style={[tw`absolute inset-x-0`, { bottom: bottomInset }]}
      >
        {overlay}
        <View
          pointerEvents="none"
          style={tw`self-end rounded-l-md bg-scrim px-1.5`}
        >
          <Text variant="caption" color="secondary" style={tw`text-[9px]`}>
            {ATTRIBUTION}
          </Text>
        </View>
      </View>
    </ViewportContext>
  );
}

export function TileMap({ style, ...props }: TileMapProps): ReactElement {
  const [size, setSize] = useState<Size>();
  const measureMap = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const height = layout.height - (props.bottomInset ?? 0);
    // A hidden screen has no size, and its map keeps the last one.
    if (layout.width > 0 && height > 0) {
      setSize({ width: layout.width, height });
    }
  };
  return (
    <View
      testID="tile-map"
      onLayout={measureMap}
      style={[tw`overflow-hidden bg-surface`, style]}
    >
      {size && <MeasuredMap size={size} {...props} />}
    </View>
  );
}
