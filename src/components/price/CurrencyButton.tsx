import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';

import { CURRENCIES } from '../../constants/currencies';
import { usePlatform } from '../../platform/PlatformContext';
import { Chip } from '../ui/Chip';
import { OptionSheet } from '../ui/OptionSheet';
import { useSheet } from '../ui/useSheet';

export type CurrencyButtonProps = {
  value: string;
  onChange: (currency: string) => void;
};

/** Opens the list of currencies, with the device's own first. */
export function CurrencyButton({
  value,
  onChange,
}: CurrencyButtonProps): ReactElement {
  const { currencyCode } = usePlatform().locale;
  const sheet = useSheet();
  const codes = new Set([currencyCode, ...Object.keys(CURRENCIES), value]);
  return (
    <>
      <Chip
        label={value}
        accessibilityLabel={`Currency: ${value}`}
        trailingIcon={ChevronDown}
        onPress={sheet.open}
      />
      <OptionSheet
        sheet={sheet}
        title="Currency"
        options={[...codes].map(code => ({
          value: code,
          label: code,
          description: CURRENCIES[code]?.name,
        }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
