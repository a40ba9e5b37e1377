import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import type { ListingFormValues } from '../../store/listingFormValues';
import { ErrorText } from '../ui/ErrorText';
import { Notice } from '../ui/Notice';
import { ListingField } from './ListingField';

/** The link that "Add a part" makes to a vehicle that is being parted out. */
export function DonorSection(): ReactElement | null {
  const donor = useWatch<ListingFormValues, 'donor'>({ name: 'donor' });
  if (donor === null) {
    return null;
  }
  return (
    <ListingField name="donor">
      {({ error, onChange }) => (
        <View style={tw`gap-2`}>
          <Notice
            icon={Wrench}
            message={`From your “${donor.title}”`}
            action={{ label: 'Unlink', onPress: () => onChange(null) }}
          />
          <ErrorText message={error} />
        </View>
      )}
    </ListingField>
  );
}
