import type { Schemas } from '../../services/api/types';
import type { ListingFormValues } from '../../store/listingFormValues';
import { parseWholeNumber } from '../../utils/numberInput';
import { formatOffset, parseOffset } from '../../utils/wheels';

type Content = Partial<Schemas['ListingCreation']>;

/** The form values of the fields that depend on the category. */
export function convertAttributesToValues(
  listing: Schemas['ListingDetail'],
): Partial<ListingFormValues> {
  const { wheelOffset, publicDonor } = listing;
  return {
    wheelPieces: listing.wheelPieces ?? null,
    wheelDiameter: listing.wheelDiameter ?? null,
    wheelWidth: listing.wheelWidth ?? null,
    wheelOffset: wheelOffset == null ? '' : formatOffset(wheelOffset),
    wheelQuantity: String(listing.wheelQuantity ?? ''),
    boltPatterns: [...(listing.boltPatterns ?? [])],
    condition: listing.condition ?? null,
    brand: listing.brand ?? '',
    partNumber: listing.partNumber ?? '',
    willShip: listing.willShip,
    isUniversal: listing.isUniversal,
    fitments: listing.fitments.map(fitment => ({ ...fitment })),
    donor: publicDonor && { id: publicDonor.id, title: publicDonor.title },
    vehicleYear: String(listing.vehicleYear ?? ''),
    vehicleMake: listing.vehicleMake ?? '',
    vehicleModel: listing.vehicleModel ?? '',
    vehicleMileage: String(listing.vehicleMileage ?? ''),
    transmission: listing.transmission ?? null,
    isPartOut: listing.isPartOut ?? false,
  };
}

function convertPartFields(values: ListingFormValues): Content {
  return {
    condition: values.condition,
    brand: values.brand,
    partNumber: values.partNumber,
    willShip: values.willShip,
    isUniversal: values.isUniversal,
    fitments: values.fitments,
    donorListingId: values.donor?.id ?? null,
  };
}

function convertWheelFields(values: ListingFormValues): Content {
  return {
    wheelPieces: values.wheelPieces,
    wheelDiameter: values.wheelDiameter,
    wheelWidth: values.wheelWidth,
    wheelOffset: parseOffset(values.wheelOffset),
    wheelQuantity: parseWholeNumber(values.wheelQuantity),
    boltPatterns: values.boltPatterns,
  };
}

function convertVehicleFields(values: ListingFormValues): Content {
  return {
    vehicleYear: parseWholeNumber(values.vehicleYear),
    vehicleMake: values.vehicleMake,
    vehicleModel: values.vehicleModel,
    vehicleMileage: parseWholeNumber(values.vehicleMileage),
    mileageUnit: values.mileageUnit,
    transmission: values.transmission,
    isPartOut: values.isPartOut,
  };
}

/** The form keeps what was typed for another category, but that is not validated, and so not sent. */
export function convertAttributesToContent(values: ListingFormValues): Content {
  switch (values.category) {
    case 'vehicles':
      return convertVehicleFields(values);
    case 'wheels':
      return { ...convertPartFields(values), ...convertWheelFields(values) };
    default:
      return convertPartFields(values);
  }
}
