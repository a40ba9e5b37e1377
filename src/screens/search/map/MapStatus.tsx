import Layers from 'lucide-react-native/icons/layers';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice, type NoticeProps } from '../../../components/ui/Notice';
import { tw } from '../../../constants/theme';
import type { MapPins } from './useMapPins';

function getNotice({ isError, total, refetch }: MapPins): NoticeProps | null {
  if (isError) {
    return {
      icon: TriangleAlert,
      iconColor: 'danger',
      message: 'Couldn’t load this area.',
      action: { label: 'Retry', onPress: refetch },
    };
  }
  if (total?.count === 0) {
    return {
      icon: SearchX,
      message: 'No matches here. Move the map or zoom out.',
    };
  }
  if (total?.isCapped) {
    return {
      icon: Layers,
      message: `Showing the newest ${total.count}. Zoom in or filter for more.`,
    };
  }
  return null;
}

export type MapStatusProps = { pins: MapPins };

/** At the top of the map, so that the buttons at the bottom do not move when it appears. */
export function MapStatus({ pins }: MapStatusProps): ReactElement | null {
  const notice = getNotice(pins);
  return (
    notice && (
      <View style={tw`absolute inset-x-margin top-2`}>
        <Notice {...notice} />
      </View>
    )
  );
}
