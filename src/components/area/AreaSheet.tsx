import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { RADIUS_OPTIONS_KM, radiusSelected } from '../../store/areaSlice';
import { useAppDispatch } from '../../store/hooks';
import { formatDistance } from '../../utils/geo';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { PickerField } from '../ui/PickerField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import type { SheetController } from '../ui/useSheet';

const RADIUS_OPTIONS = RADIUS_OPTIONS_KM.map(value => ({
  value,
  label: formatDistance(value),
}));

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
        <SegmentedControl
          label="Radius"
          options={RADIUS_OPTIONS}
          value={radiusKm}
          onChange={optionKm => dispatch(radiusSelected(optionKm))}
        />
      </Field>
    </Sheet>
  );
}
