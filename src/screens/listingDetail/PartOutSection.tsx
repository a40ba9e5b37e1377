import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ListingPrice } from '../../components/listing/ListingPrice';
import { Badge } from '../../components/ui/Badge';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { tw } from '../../constants/theme';
import { useListListingPartsQuery } from '../../services/api/vehiclesApi';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import { AddPartButton } from './AddPartButton';
import { LinkedListingRow } from './LinkedListingRow';
import type { ListingDetailProps } from './types';

const COLLAPSED_PART_COUNT = 5;

type PartListProps = { listingId: string; emptyMessage: string };

function PartList({ listingId, emptyMessage }: PartListProps): ReactElement {
  const { data, isError, refetch } = useListListingPartsQuery(listingId);
  const [maxCount, setMaxCount] = useState(COLLAPSED_PART_COUNT);
  if (!data) {
    return isError ? (
      <Notice
        icon={TriangleAlert}
        iconColor="danger"
        message="Couldn’t load the parts."
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    ) : (
      <Skeleton>
        <SkeletonBlock style={tw`h-19.5 rounded-card`} />
      </Skeleton>
    );
  }
  const parts = data.items;
  if (parts.length === 0) {
    return <Notice icon={Wrench} message={emptyMessage} />;
  }
  return (
    <ListGroup>
      {parts.slice(0, maxCount).map(part => (
        <LinkedListingRow key={part.id} listing={part}>
          <ListingPrice listing={part} variant="figure" />
          {part.status === 'sold' && <Badge label="Sold" tone="danger" />}
        </LinkedListingRow>
      ))}
      {parts.length > maxCount && (
        <ListRow
          label={`Show all ${parts.length} parts`}
          icon={ChevronDown}
          variant="action"
          onPress={() => setMaxCount(Infinity)}
        />
      )}
    </ListGroup>
  );
}

export function PartOutSection({ listing }: ListingDetailProps): ReactElement {
  const isOwner = useAppSelector(selectUserId) === listing.sellerId;
  return (
    <View style={tw`gap-2.5`}>
      <Text role="heading" variant="heading" style={tw`mt-1`}>
        Parts from this car
      </Text>
      <PartList
        listingId={listing.id}
        emptyMessage={
          isOwner
            ? 'List each part, and buyers will find it here and in Search.'
            : 'No parts are listed yet. Ask the seller for the one you need.'
        }
      />
      {isOwner && <AddPartButton label="Add a part" vehicle={listing} />}
    </View>
  );
}
