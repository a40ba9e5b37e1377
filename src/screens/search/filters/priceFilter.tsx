import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CurrencyButton } from '../../../components/price/CurrencyButton';
import { PriceField } from '../../../components/price/PriceField';
import { Text } from '../../../components/ui/Text';
import { tw } from '../../../constants/theme';
import { usePlatform } from '../../../platform/PlatformContext';
import { formatMoney } from '../../../utils/money';
import { formatPriceInput, parsePrice } from '../../../utils/priceInput';
import { type Bound, formatRange, isRangeReversed } from './ranges';
import type { Filter, FilterSectionProps } from './types';
import { useNumberInput } from './useNumberInput';

type PriceBoundFieldProps = {
  label: string;
  currency: string;
  value: Bound;
  rangeError?: string;
  onChange: (minorUnits: number | undefined) => void;
};

function PriceBoundField({
  label,
  currency,
  rangeError,
  ...options
}: PriceBoundFieldProps): ReactElement {
  const { decimalSeparator } = usePlatform().locale;
  const format = { currency, decimalSeparator };
  const input = useNumberInput({
    ...options,
    formatValue: minorUnits => formatPriceInput(minorUnits, format),
    parseText: text => {
      const { minorUnits, error } = parsePrice(text, format);
      return { value: minorUnits, error };
    },
  });
  return (
    <PriceField
      {...input}
      label={label}
      currency={currency}
      error={input.error ?? rangeError}
      placeholder="Any"
      trailing={
        <Text variant="specification" color="secondary">
          {currency}
        </Text>
      }
      style={tw`flex-1`}
    />
  );
}

function PriceSection({
  criteria,
  onChange,
}: FilterSectionProps): ReactElement {
  const { currencyCode, decimalSeparator } = usePlatform().locale;
  const currency = criteria.currency ?? currencyCode;
  const { minPriceCents, maxPriceCents } = criteria;
  // A typed number stays, unless it is no valid price in the next currency.
  const changeCurrency = (nextCurrency: string): void => {
    const convertBound = (bound: Bound): number | undefined => {
      if (bound == null || Number.isNaN(bound)) {
        return undefined;
      }
      const text = formatPriceInput(bound, { currency, decimalSeparator });
      return parsePrice(text, { currency: nextCurrency, decimalSeparator })
        .minorUnits;
    };
    onChange({
      currency: nextCurrency,
      minPriceCents: convertBound(minPriceCents),
      maxPriceCents: convertBound(maxPriceCents),
    });
  };
  return (
    <View style={tw`gap-3`}>
      <View style={tw`flex-row gap-3`}>
        <PriceBoundField
          label="Min price"
          currency={currency}
          value={minPriceCents}
          onChange={amount => onChange({ minPriceCents: amount, currency })}
        />
        <PriceBoundField
          label="Max price"
          currency={currency}
          value={maxPriceCents}
          rangeError={
            isRangeReversed(minPriceCents, maxPriceCents)
              ? 'Can’t be below the min price'
              : undefined
          }
          onChange={amount => onChange({ maxPriceCents: amount, currency })}
        />
      </View>
      <View style={tw`flex-row items-center gap-3`}>
        <Text variant="caption" color="secondary" style={tw`flex-1`}>
          A price range or price sort shows listings in this currency only.
        </Text>
        <CurrencyButton value={currency} onChange={changeCurrency} />
      </View>
    </View>
  );
}

export const priceFilter: Filter = {
  parameters: ['minPriceCents', 'maxPriceCents', 'currency'],
  formatLabel: ({ minPriceCents, maxPriceCents, currency }) =>
    currency &&
    formatRange(minPriceCents, maxPriceCents, amount =>
      formatMoney(amount, currency),
    ),
  isValid: ({ minPriceCents, maxPriceCents }) =>
    !isRangeReversed(minPriceCents, maxPriceCents),
  Section: PriceSection,
};
