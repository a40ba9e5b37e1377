import type { Schemas } from '../../services/api/types';

/** A listing's detail has every field of its card, so it fits these props too. */
export type ListingCardProps = { listing: Schemas['ListingCard'] };
