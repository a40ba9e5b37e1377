import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { PRICE_TYPE_LABELS } from '../../constants/listingLabels';
import { usePlatform } from '../../platform/PlatformContext';
import type { ListingFormValues } from '../../store/listingFormValues';
import { CurrencyButton } from '../price/CurrencyButton';
import { PriceField } from '../price/PriceField';
import { Field } from '../ui/Field';
import { createOptions } from '../ui/option';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ListingField } from './ListingField';
import { validatePrice } from './validation';

const PRICE_TYPE_OPTIONS = createOptions(PRICE_TYPE_LABELS);

export function PriceSection(): ReactElement {
  const { decimalSeparator } = usePlatform().locale;
  const form = useFormContext<ListingFormValues>();
  const [priceType, currency] = useWatch({
    control: form.control,
    name: ['priceType', 'currency'],
  });

  const changeCurrency = (nextCurrency: string): void => {
    form.setValue('currency', nextCurrency, { shouldDirty: true });
    if (form.getFieldState('price').invalid) {
      void form.trigger('price');
    }
  };

  return (
    <>
      <ListingField name="priceType">
        {({ error, ...field }) => (
          <Field label="Price type" error={error}>
            <SegmentedControl
              label="Price type"
              options={PRICE_TYPE_OPTIONS}
              {...field}
            />
          </Field>
        )}
      </ListingField>
      {priceType !== 'free' && (
        <ListingField
          name="price"
          validate={(text, values) =>
            validatePrice(text, { currency: values.currency, decimalSeparator })
          }
        >
          {({ onChange, ...field }) => (
            <PriceField
              label="Price"
              currency={currency}
              onChangeText={onChange}
              returnKeyType="done"
              trailing={
                <CurrencyButton value={currency} onChange={changeCurrency} />
              }
              {...field}
            />
          )}
        </ListingField>
      )}
    </>
  );
}
