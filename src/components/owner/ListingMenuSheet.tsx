import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import type { SheetController } from '../ui/useSheet';
import {
  type OwnedListing,
  type OwnerAction,
  useOwnerActions,
} from './OwnerActionsContext';

export type ListingMenuSheetProps = {
  sheet: SheetController;
  listing: OwnedListing;
};

export function ListingMenuSheet({
  sheet,
  listing,
}: ListingMenuSheetProps): ReactElement {
  const { runAction } = useOwnerActions();
  const selectAction = (action: OwnerAction): void =>
    sheet.closeThen(() => runAction(action, listing));
  return (
    <Sheet sheet={sheet} title={listing.title}>
      <ListGroup>
        <ListRow
          label="Sell similar"
          icon={Copy}
          variant="action"
          onPress={() => selectAction('sellSimilar')}
        />
        <ListRow
          label="Delete"
          icon={Trash}
          variant="danger"
          onPress={() => selectAction('delete')}
        />
      </ListGroup>
    </Sheet>
  );
}
