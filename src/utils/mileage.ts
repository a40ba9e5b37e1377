const MILE_COUNTRY_CODES = ['US', 'GB'];

export function getDefaultMileageUnit(countryCode: string): 'km' | 'mi' {
  return MILE_COUNTRY_CODES.includes(countryCode) ? 'mi' : 'km';
}
