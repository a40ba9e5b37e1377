import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { useSheet } from '../../components/ui/useSheet';
import type { Schemas } from '../../services/api/types';
import { selectHasDraft } from '../../store/draftSlice';
import { prefillDraft } from '../../store/draftThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { ListingFormValues } from '../../store/listingFormValues';

function buildPartValues(
  vehicle: Schemas['ListingDetail'],
): Partial<ListingFormValues> {
  const { id, title, currency, placeName, lat, lng } = vehicle;
  const { vehicleYear: year, vehicleMake: make, vehicleModel: model } = vehicle;
  return {
    category: 'oem',
    condition: 'used',
    fitments:
      year && make && model
        ? [{ make, model, firstYear: year, lastYear: year }]
        : [],
    donor: { id, title },
    currency,
    place: { placeName, lat, lng },
  };
}

export type AddPartButtonProps = {
  label: string;
  vehicle: Schemas['ListingDetail'];
};

export function AddPartButton({
  label,
  vehicle,
}: AddPartButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hasDraft = useAppSelector(selectHasDraft);
  const sheet = useSheet();
  const openSell = (): void => {
    dispatch(prefillDraft(buildPartValues(vehicle)));
    navigation.navigate('Tabs', { screen: 'Sell' }, { pop: true });
  };
  return (
    <>
      <Button
        label={label}
        icon={Plus}
        variant="secondary"
        onPress={hasDraft ? sheet.open : openSell}
      />
      <ConfirmSheet
        sheet={sheet}
        title="Replace your draft?"
        message="Your unfinished listing in Sell, with its photos, is replaced by a new part from this car."
        confirmLabel="Replace draft"
        onConfirm={() => sheet.closeThen(openSell)}
      />
    </>
  );
}
