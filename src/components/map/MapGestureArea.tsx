import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { tw } from '../../constants/theme';
import { panInDirection } from './cameraCommands';
import { useMoveGesture, useTapGestures } from './useMapGestures';
import { useViewport } from './viewport';

/** The screen reader's replacement for dragging. */
const PAN_ACTIONS = [
  { name: 'panNorth', label: 'Move north', direction: { x: 0, y: -1 } },
  { name: 'panSouth', label: 'Move south', direction: { x: 0, y: 1 } },
  { name: 'panEast', label: 'Move east', direction: { x: 1, y: 0 } },
  { name: 'panWest', label: 'Move west', direction: { x: -1, y: 0 } },
];

export type MapGestureAreaProps = PropsWithChildren<{
  label: string;
  tiles: ReactNode;
  onPress: () => void;
}>;

/** A drag or pinch may start on a marker, but a tap on a marker belongs to that marker. */
export function MapGestureArea({
  label,
  tiles,
  onPress,
  children,
}: MapGestureAreaProps): ReactElement {
  const viewport = useViewport();
  const moveGesture = useMoveGesture(viewport);
  const tapGestures = useTapGestures(viewport, onPress);

  const runPanAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const action = PAN_ACTIONS.find(
      ({ name }) => name === nativeEvent.actionName,
    );
    if (action) {
      panInDirection(viewport, action.direction);
    }
  };

  return (
    <GestureDetector gesture={moveGesture}>
      <View collapsable={false} style={tw`flex-1`}>
        <GestureDetector gesture={tapGestures}>
          <View
            accessible
            role="img"
            aria-label={label}
            accessibilityActions={PAN_ACTIONS}
            onAccessibilityAction={runPanAction}
            style={tw`flex-1`}
          >
            {tiles}
          </View>
        </GestureDetector>
        {children}
      </View>
    </GestureDetector>
  );
}
