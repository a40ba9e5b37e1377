import type { CurrentUser } from '../../services/api/accountsApi';
import type { Schemas } from '../../services/api/types';

export type ProfileValues = {
  displayName: string;
  isBusiness: boolean;
  businessName: string;
  businessType: Schemas['BusinessType'] | null;
};

export function createProfileValues(user: CurrentUser): ProfileValues {
  return {
    displayName: user.profileCompleted ? user.displayName : '',
    isBusiness: user.isBusiness,
    businessName: user.businessName ?? '',
    businessType: user.businessType,
  };
}

export function convertToProfileUpdate({
  displayName,
  isBusiness,
  businessName,
  businessType,
}: ProfileValues): Schemas['ProfileUpdate'] {
  return isBusiness
    ? { displayName, businessName, businessType }
    : { displayName, businessName: null, businessType: null };
}
