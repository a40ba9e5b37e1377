import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { IconButton } from '../ui/IconButton';
import { zoomAtCenter } from './cameraCommands';
import { useViewport } from './viewport';

/** Zoom buttons, for one hand and for screen readers. The children are further buttons. */
export function MapControls({ children }: PropsWithChildren): ReactElement {
  const viewport = useViewport();
  return (
    <View pointerEvents="box-none" style={tw`gap-2`}>
      <View style={tw`rounded-full border border-border-strong bg-surface`}>
        <IconButton
          label="Zoom in"
          icon={Plus}
          variant="plain"
          onPress={() => zoomAtCenter(viewport, 1)}
        />
        <IconButton
          label="Zoom out"
          icon={Minus}
          variant="plain"
          onPress={() => zoomAtCenter(viewport, -1)}
        />
      </View>
      {children}
    </View>
  );
}
