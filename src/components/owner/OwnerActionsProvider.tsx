import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { useLazyListListingBuyersQuery } from '../../services/api/myListingsApi';
import { selectHasDraft } from '../../store/draftSlice';
import { useAppSelector } from '../../store/hooks';
import { FeatureSheet } from '../featuring/FeatureSheet';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { useSheetSlot } from '../ui/useSheetSlot';
import { useShowError } from '../ui/useShowError';
import { DeleteListingSheet } from './DeleteListingSheet';
import { ListingMenuSheet } from './ListingMenuSheet';
import { MarkSoldSheet } from './MarkSoldSheet';
import {
  type OwnedListing,
  type OwnerAction,
  type OwnerActions,
  OwnerActionsContext,
} from './OwnerActionsContext';
import { useSellSimilar } from './useSellSimilar';
import { useStatusChanges } from './useStatusChanges';

type ActionHandler = (listing: OwnedListing) => Promise<void> | void;

export type OwnerActionsProviderProps = PropsWithChildren<{
  onDeleted?: () => void;
}>;

/** Runs the actions of the OwnerActionRows inside it. Its sheets outlive a row that leaves a list. */
export function OwnerActionsProvider({
  onDeleted,
  children,
}: OwnerActionsProviderProps): ReactElement {
  const navigation = useNavigation();
  const showError = useShowError();
  const hasDraft = useAppSelector(selectHasDraft);
  const { markSold, relist } = useStatusChanges();
  const sellSimilar = useSellSimilar();
  const [fetchBuyers] = useLazyListListingBuyersQuery();
  const { sheetElement, showSheet } = useSheetSlot();
  const [runningAction, setRunningAction] =
    useState<OwnerActions['runningAction']>(null);

  const trackRequest = (
    action: OwnerAction,
    listingId: string,
    request: Promise<void>,
  ): void => {
    setRunningAction({ action, listingId });
    request.catch(showError).finally(() => setRunningAction(null));
  };

  const runAction: OwnerActions['runAction'] = (action, listing) => {
    // The keyboard of the search field would cover the action's toast.
    Keyboard.dismiss();
    const request = handlers[action](listing);
    if (request) {
      trackRequest(action, listing.id, request);
    }
  };

  const confirmDraftReplacement: ActionHandler = ({ id, title }) =>
    showSheet(sheet => (
      <ConfirmSheet
        sheet={sheet}
        title="Replace your draft?"
        message={`Your unfinished listing in Sell, with its photos, is replaced by a copy of “${title}”.`}
        confirmLabel="Replace draft"
        onConfirm={() =>
          sheet.closeThen(() =>
            trackRequest('sellSimilar', id, sellSimilar(id)),
          )
        }
      />
    ));

  const handlers: Record<OwnerAction, ActionHandler> = {
    edit: ({ id }) => navigation.navigate('EditListing', { listingId: id }),
    relist: ({ id }) => relist(id),
    async markSold(listing) {
      const { items: buyers } = await fetchBuyers(listing.id).unwrap();
      if (buyers.length === 0 && !listing.isFeatured) {
        return markSold(listing.id, null);
      }
      showSheet(sheet => (
        <MarkSoldSheet sheet={sheet} listing={listing} buyers={buyers} />
      ));
    },
    feature: listing =>
      showSheet(sheet => <FeatureSheet sheet={sheet} listing={listing} />),
    sellSimilar: listing =>
      hasDraft ? confirmDraftReplacement(listing) : sellSimilar(listing.id),
    delete: listing =>
      showSheet(sheet => (
        <DeleteListingSheet
          sheet={sheet}
          listing={listing}
          onDeleted={onDeleted}
        />
      )),
    showMenu: listing =>
      showSheet(sheet => <ListingMenuSheet sheet={sheet} listing={listing} />),
  };

  return (
    <OwnerActionsContext value={{ runningAction, runAction }}>
      {children}
      {sheetElement}
    </OwnerActionsContext>
  );
}
