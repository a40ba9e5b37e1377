import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import type { Schemas } from '../../services/api/types';
import { formatVehicleName, formatYearRange } from '../../utils/vehicles';
import { Text } from '../ui/Text';

export type FitmentRowProps = PropsWithChildren<{
  fitment: Schemas['FitmentDetail'];
}>;

/** The children follow the years. */
export function FitmentRow({
  fitment,
  children,
}: FitmentRowProps): ReactElement {
  return (
    <View style={tw`min-h-12 flex-row items-center gap-2 px-3.5 py-2`}>
      <Text variant="cardTitle" style={tw`flex-1`}>
        {formatVehicleName(fitment)}
      </Text>
      <Text variant="figure" color="secondary">
        {formatYearRange(fitment)}
      </Text>
      {children}
    </View>
  );
}
