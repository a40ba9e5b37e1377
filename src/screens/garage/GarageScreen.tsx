import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactElement } from 'react';

import { SignUpPrompt } from '../../components/account/SignUpPrompt';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { useShowToast } from '../../components/ui/Toast';
import { useSheet } from '../../components/ui/useSheet';
import { useSheetSlot } from '../../components/ui/useSheetSlot';
import { tw } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { RootScreenProps } from '../../navigation/types';
import { useListSavedVehiclesQuery } from '../../services/api/vehiclesApi';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import { AddVehicleSheet } from './AddVehicleSheet';
import { RemoveVehicleSheet } from './RemoveVehicleSheet';
import { VehicleList } from './VehicleList';

const INVITATION = {
  icon: CarFront,
  title: 'What do you drive?',
  message: 'Save your car to see which parts fit it.',
};

type GarageContentProps = { onAdded: () => void };

function GarageContent({ onAdded }: GarageContentProps): ReactElement {
  const query = useListSavedVehiclesQuery();
  const { data } = query;
  const isOffline = useAppSelector(selectIsOffline);
  const addSheet = useSheet();
  const { sheetElement, showSheet } = useSheetSlot();
  if (!data) {
    return (
      <QueryFallback query={query} errorTitle="Couldn’t load your garage">
        <Skeleton style={tw`gap-3 px-margin`}>
          <SkeletonBlock style={tw`h-11`} />
          <SkeletonBlock style={tw`h-20.5 rounded-card`} />
        </Skeleton>
      </QueryFallback>
    );
  }
  return (
    <>
      {data.items.length === 0 ? (
        <EmptyState {...INVITATION}>
          <Button
            label="Add a car"
            isDisabled={isOffline}
            onPress={addSheet.open}
          />
        </EmptyState>
      ) : (
        <VehicleList
          vehicles={data.items}
          onAdd={addSheet.open}
          onRemove={vehicle =>
            showSheet(sheet => (
              <RemoveVehicleSheet sheet={sheet} vehicle={vehicle} />
            ))
          }
        />
      )}
      <AddVehicleSheet sheet={addSheet} onAdded={onAdded} />
      {sheetElement}
    </>
  );
}

export function GarageScreen({
  navigation,
  route,
}: RootScreenProps<'Garage'>): ReactElement {
  const { isGuest } = useCurrentUser();
  const showToast = useShowToast();
  const handleAdded = (): void => {
    showToast({ message: 'Car saved to My Garage' });
    if (route.params?.closesAfterAdding) {
      navigation.goBack();
    }
  };
  return (
    <Screen offlineDetail="Connect to change your cars">
      <StackHeader title="My Garage" />
      {isGuest ? (
        <SignUpPrompt {...INVITATION} />
      ) : (
        <GarageContent onAdded={handleAdded} />
      )}
    </Screen>
  );
}
