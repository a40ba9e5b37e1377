import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  buildFitParameters,
  type FitParameters,
} from '../../components/vehicle/fitFilter';
import { useSelectedVehicle } from '../../hooks/useSelectedVehicle';
import type { Schemas } from '../../services/api/types';

type Category = Schemas['Category'] | undefined;

export type FeedFilters = {
  parameters: FitParameters & { category: Category };
  setCategory: (category: Category) => void;
  toggleFit: () => void;
  clear: () => void;
};

/** Only parts have fitment, so "Fits my car" and Vehicles turn each other off. */
export function useFeedFilters(): FeedFilters {
  const navigation = useNavigation();
  const vehicle = useSelectedVehicle();
  const [category, setCategory] = useState<Category>();
  // It can be true before there is a vehicle, so that the filter applies on return from the garage.
  const [isFitRequested, setIsFitRequested] = useState(false);
  return {
    parameters: {
      category,
      ...buildFitParameters(isFitRequested ? vehicle : null),
    },
    setCategory(nextCategory) {
      setCategory(nextCategory);
      setIsFitRequested(isFitRequested && nextCategory !== 'vehicles');
    },
    toggleFit() {
      setIsFitRequested(vehicle === null || !isFitRequested);
      setCategory(category === 'vehicles' ? undefined : category);
      if (vehicle === null) {
        navigation.navigate('Garage', { closesAfterAdding: true });
      }
    },
    clear() {
      setCategory(undefined);
      setIsFitRequested(false);
    },
  };
}
