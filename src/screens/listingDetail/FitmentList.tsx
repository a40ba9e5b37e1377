import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';

import { ListGroup } from '../../components/ui/ListGroup';
import { Notice } from '../../components/ui/Notice';
import { FitmentRow } from '../../components/vehicle/FitmentRow';
import type { ListingDetailProps } from './types';

/** No fitment data shows nothing, because it does not mean "does not fit". */
export function FitmentList({
  listing,
}: ListingDetailProps): ReactElement | null {
  if (listing.isUniversal) {
    return <Notice icon={Globe} message="Seller says it’s a universal fit" />;
  }
  if (listing.fitments.length === 0) {
    return null;
  }
  return (
    <ListGroup title="Seller says it fits">
      {listing.fitments.map((fitment, index) => (
        <FitmentRow key={index} fitment={fitment} />
      ))}
    </ListGroup>
  );
}
