import { createContext, useContext } from 'react';

import type { Schemas } from '../../services/api/types';

/** The fields that a row of My Listings and a listing's detail have in common. */
export type OwnedListing = Pick<
  Schemas['MyListing'],
  'id' | 'title' | 'status' | 'isFeatured' | 'featuredUntil'
>;

export type OwnerAction =
  | 'edit'
  | 'markSold'
  | 'relist'
  | 'feature'
  | 'sellSimilar'
  | 'delete'
  | 'showMenu';

export type OwnerActions = {
  /** The action whose request is in progress. */
  runningAction: { action: OwnerAction; listingId: string } | null;
  runAction: (action: OwnerAction, listing: OwnedListing) => void;
};

export const OwnerActionsContext = createContext<OwnerActions | null>(null);

export function useOwnerActions(): OwnerActions {
  const actions = useContext(OwnerActionsContext);
  if (!actions) {
    throw new Error('useOwnerActions requires an OwnerActionsProvider');
  }
  return actions;
}
