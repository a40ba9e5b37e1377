import type { ReactElement } from 'react';

import type { ListingCardProps } from '../../components/listing/types';
import { ListGroup } from '../../components/ui/ListGroup';
import { Text } from '../../components/ui/Text';
import { LinkedListingRow } from './LinkedListingRow';

export function DonorCard({ listing }: ListingCardProps): ReactElement {
  return (
    <ListGroup title="Comes from">
      <LinkedListingRow listing={listing}>
        <Text variant="secondary" color="secondary">
          See the car and its other parts
        </Text>
      </LinkedListingRow>
    </ListGroup>
  );
}
