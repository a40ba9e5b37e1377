import type { Schemas } from '../../services/api/types';

export type ListingDetailProps = { listing: Schemas['ListingDetail'] };
