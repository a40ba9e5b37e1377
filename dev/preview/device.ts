import type {
  Coordinates,
  Locale,
  Location,
  Network,
  PermissionName,
  Permissions,
} from '../../src/platform/types';

const TORRANCE: Coordinates = { lat: 33.84, lng: -118.34 };
const CURRENCY_BY_COUNTRY: Record<string, string> = {
  DE: 'EUR',
  GB: 'GBP',
  JP: 'JPY',
};

/** Reads a JSON value of localStorage, through which tests and developers control the stand-ins. */
export function readPreviewSetting<Value>(
  name: string,
  defaultValue: Value,
): Value {
  const text = localStorage.getItem(`preview.${name}`);
  return text === null ? defaultValue : (JSON.parse(text) as Value);
}

export const network: Network = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', reportState, controller);
    window.addEventListener('offline', reportState, controller);
    reportState();
    return () => controller.abort();
  },
};

const countryCode = navigator.language.split('-')[1] ?? 'US';

export const locale: Locale = {
  countryCode,
  currencyCode: CURRENCY_BY_COUNTRY[countryCode] ?? 'USD',
  decimalSeparator: (0.5).toLocaleString().charAt(1),
};

function getPermissionStatus(
  name: PermissionName,
): Promise<'granted' | 'denied'> {
  const isDenied = readPreviewSetting<PermissionName[]>(
    'deniedPermissions',
    [],
  ).includes(name);
  return Promise.resolve(isDenied ? 'denied' : 'granted');
}

export const permissions: Permissions = {
  getStatus: getPermissionStatus,
  request: getPermissionStatus,
  openSettings: () =>
    Promise.resolve(localStorage.removeItem('preview.deniedPermissions')),
};

export const location: Location = {
  getPosition: () => Promise.resolve(readPreviewSetting('position', TORRANCE)),
};
