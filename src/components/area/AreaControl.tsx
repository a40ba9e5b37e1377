import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import {
  type LocationFailure,
  placeSelected,
  selectArea,
  worldwideSelected,
} from '../../store/areaSlice';
import { activateLocalScope } from '../../store/areaThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formatDistance, getTownName } from '../../utils/geo';
import { joinParts } from '../../utils/text';
import { PlaceSheet } from '../place/PlaceSheet';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { createOptions } from '../ui/option';
import { SegmentedControl } from '../ui/SegmentedControl';
import { useSheet } from '../ui/useSheet';
import { AreaSheet } from './AreaSheet';

const SCOPE_OPTIONS = createOptions({ local: 'Local', worldwide: 'Worldwide' });
const UNNAMED_PLACE_LABEL = 'Near you';

const FAILURE_MESSAGES: Record<LocationFailure, string> = {
  denied: 'Location is off, so you see everything.',
  unavailable: 'We couldn’t find you, so you see everything.',
};

/** Local or Worldwide, the place and radius, and the banner for a missing location. */
export function AreaControl(): ReactElement {
  const dispatch = useAppDispatch();
  const { scope, place, radiusKm, isLocating, locationFailure } =
    useAppSelector(selectArea);
  const areaSheet = useSheet();
  const placeSheet = useSheet();
  const placeName = place?.placeName ?? UNNAMED_PLACE_LABEL;

  const selectScope = (nextScope: 'local' | 'worldwide'): void => {
    if (nextScope === 'worldwide') {
      dispatch(worldwideSelected());
    } else if (locationFailure === 'denied') {
      placeSheet.open();
    } else {
      void dispatch(activateLocalScope());
    }
  };

  return (
    <View style={tw`gap-3`}>
      <View
        style={tw`flex-row flex-wrap items-center justify-between gap-x-2 gap-y-3`}
      >
        <SegmentedControl
          isCompact
          label="Area"
          options={SCOPE_OPTIONS}
          value={isLocating ? 'local' : scope}
          onChange={selectScope}
        />
        {scope === 'local' && (
          <Chip
            label={joinParts(getTownName(placeName), formatDistance(radiusKm))}
            leadingIcon={MapPin}
            trailingIcon={ChevronDown}
            onPress={areaSheet.open}
          />
        )}
      </View>
      {locationFailure && (
        <Notice
          icon={MapPin}
          message={FAILURE_MESSAGES[locationFailure]}
          action={{ label: 'Type a place', onPress: placeSheet.open }}
        />
      )}
      <AreaSheet
        sheet={areaSheet}
        placeName={placeName}
        radiusKm={radiusKm}
        onChangePlace={() => areaSheet.closeThen(placeSheet.open)}
      />
      <PlaceSheet
        sheet={placeSheet}
        onSelect={(nextPlace, source) =>
          dispatch(placeSelected({ ...nextPlace, source }))
        }
      />
    </View>
  );
}
