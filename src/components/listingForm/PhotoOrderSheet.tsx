import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionRow } from '../ui/OptionRow';
import { Sheet } from '../ui/Sheet';
import type { SheetController } from '../ui/useSheet';

export type PhotoOrderSheetProps = {
  sheet: SheetController;
  index: number;
  photoCount: number;
  onMove: (targetIndex: number) => void;
};

export function PhotoOrderSheet({
  sheet,
  index,
  photoCount,
  onMove,
}: PhotoOrderSheetProps): ReactElement {
  const moves = [
    { label: 'Make it the cover', icon: Star, targetIndex: 0 },
    { label: 'Move left', icon: ArrowLeft, targetIndex: index - 1 },
    { label: 'Move right', icon: ArrowRight, targetIndex: index + 1 },
  ];
  return (
    <Sheet sheet={sheet} title={`Photo ${index + 1} of ${photoCount}`}>
      <View>
        {moves.map(({ label, icon, targetIndex }) => (
          <OptionRow
            key={label}
            label={label}
            icon={icon}
            isDisabled={
              targetIndex === index ||
              targetIndex < 0 ||
              targetIndex >= photoCount
            }
            onPress={() => {
              onMove(targetIndex);
              sheet.close();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
