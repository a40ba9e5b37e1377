import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CarFront from 'lucide-react-native/icons/car-front';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Gauge from 'lucide-react-native/icons/gauge';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import Speaker from 'lucide-react-native/icons/speaker';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_STYLE } from '../../components/ui/Card';
import type { IconGlyph } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { createOptions } from '../../components/ui/option';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { CATEGORY_LABELS } from '../../constants/listingLabels';
import { tw } from '../../constants/theme';
import type { Schemas } from '../../services/api/types';

type Category = Schemas['Category'];

const CATEGORY_DETAILS: Record<Category, { icon: IconGlyph; hint: string }> = {
  wheels: { icon: Disc3, hint: 'Sets and singles' },
  vehicles: { icon: CarFront, hint: 'Drivers and projects' },
  oem_jdm: { icon: JapaneseYen, hint: 'Japanese factory parts' },
  aftermarket: { icon: Gauge, hint: 'Power and handling' },
  oem: { icon: BadgeCheck, hint: 'Factory originals' },
  custom: { icon: Wrench, hint: 'One-off builds' },
  car_audio: { icon: Speaker, hint: 'Amps, subs and speakers' },
};

export type CategoryGridProps = { onSelect: (category: Category) => void };

export function CategoryGrid({ onSelect }: CategoryGridProps): ReactElement {
  return (
    <View style={tw`gap-3 pt-2`}>
      <Text role="heading" variant="heading">
        Categories
      </Text>
      <View style={tw`flex-row flex-wrap gap-3`}>
        {createOptions(CATEGORY_LABELS).map(({ value, label }) => (
          <Touchable
            key={value}
            onPress={() => onSelect(value)}
            style={[CARD_STYLE, tw`w-2/5 grow gap-2.5 p-3.5`]}
          >
            <IconCircle icon={CATEGORY_DETAILS[value].icon} size={44} />
            <View>
              <Text variant="cardTitle">{label}</Text>
              <Text variant="caption" color="secondary">
                {CATEGORY_DETAILS[value].hint}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
