import type { ReactElement } from 'react';

import type { ListingSearch } from '../../services/api/searchApi';
import { radiusSelected, worldwideSelected } from '../../store/areaSlice';
import { useAppDispatch } from '../../store/hooks';
import { formatDistance } from '../../utils/geo';
import { Button } from '../ui/Button';

/** Without `radiusKm`, it offers Worldwide. */
export function WiderAreaButton({
  radiusKm,
}: Pick<ListingSearch, 'radiusKm'>): ReactElement {
  const dispatch = useAppDispatch();
  return radiusKm ? (
    <Button
      label={`Widen to ${formatDistance(radiusKm)}`}
      onPress={() => dispatch(radiusSelected(radiusKm))}
    />
  ) : (
    <Button
      label="Show Worldwide"
      onPress={() => dispatch(worldwideSelected())}
    />
  );
}
