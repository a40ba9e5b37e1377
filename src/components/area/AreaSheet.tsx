import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { RADIUS_OPTIONS_KM, radiusSelected } from '../../store/areaSlice';
import { useAppDispatch } from '../../store/hooks';
import { formatDistance } from '../../utils/geo';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { PickerField } from '../ui/PickerField';
import { Sheet } from '../ui/Sheet';
import type { SheetController } from '../ui/useSheet';

export type AreaSheetProps = {
  sheet: SheetController;
  placeName: string;
  radiusKm: number;
  onChangePlace: () => void;
};

/** A radius applies at once, so the listings are loaded when the sheet closes. */
export function AreaSheet({
  sheet,
  placeName,
  radiusKm,
  onChangePlace,
}: AreaSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Sheet
      sheet={sheet}
      title="Your area"
      footer={<Button label="Show listings" onPress={sheet.close} />}
    >
      <PickerField
        label="Place"
        icon={MapPin}
        valueText={placeName}
        placeholder="Choose a place"
        onPress={onChangePlace}
      />
      <Field label="Radius">
        <View
          role="radiogroup"
          aria-label="Radius"
          style={tw`flex-row flex-wrap gap-x-1 gap-y-2.5`}
        >
          {RADIUS_OPTIONS_KM.map(optionKm => (
            <Chip
              key={optionKm}
              role="radio"
              label={formatDistance(optionKm)}
              isSelected={optionKm === radiusKm}
              onPress={() => dispatch(radiusSelected(optionKm))}
            />
          ))}
        </View>
      </Field>
    </Sheet>
  );
}
