import type { ReactElement } from 'react';

import { usePlatform } from '../../platform/PlatformContext';
import { formatMoney, getCurrencyExponent } from '../../utils/money';
import { parsePrice } from '../../utils/priceInput';
import { Text } from '../ui/Text';
import { TextField, type TextFieldProps } from '../ui/TextField';

const MAX_TEXT_LENGTH = 20;

export type PriceFieldProps = TextFieldProps & {
  value: string;
  currency: string;
};

/** Holds the text as typed, and shows beside the label how parsePrice reads it. */
export function PriceField({
  currency,
  ...props
}: PriceFieldProps): ReactElement {
  const { decimalSeparator } = usePlatform().locale;
  const { minorUnits } = parsePrice(props.value, {
    currency,
    decimalSeparator,
  });
  return (
    <TextField
      isMonospaced
      inputMode={getCurrencyExponent(currency) > 0 ? 'decimal' : 'numeric'}
      maxLength={MAX_TEXT_LENGTH}
      placeholder="0"
      labelAccessory={
        minorUnits !== undefined && (
          <Text variant="specification" color="secondary">
            {formatMoney(minorUnits, currency)}
          </Text>
        )
      }
      {...props}
    />
  );
}
