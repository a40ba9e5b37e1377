import type { Schemas } from '../services/api/types';

export const BUSINESS_TYPE_LABELS: Record<Schemas['BusinessType'], string> = {
  shop: 'Parts shop',
  dealer: 'Dealer',
  salvage_yard: 'Salvage yard',
  workshop: 'Workshop',
  manufacturer: 'Manufacturer',
};
