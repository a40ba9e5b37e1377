import { nanoid } from '@reduxjs/toolkit';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { PriceField } from '../../components/price/PriceField';
import { Chip } from '../../components/ui/Chip';
import { OnlineSubmitButton } from '../../components/ui/OnlineSubmitButton';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import type { SheetController } from '../../components/ui/useSheet';
import { tw } from '../../constants/theme';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { usePlatform } from '../../platform/PlatformContext';
import { useMakeOfferMutation } from '../../services/api/offersApi';
import type { Schemas } from '../../services/api/types';
import { synchronizeConversation } from '../../services/chat/synchronization';
import { useAppDispatch } from '../../store/hooks';
import { formatMoney, getCurrencyExponent } from '../../utils/money';
import { formatPriceInput, parsePrice } from '../../utils/priceInput';
import type { ConversationProps } from './types';

const SUGGESTED_PRICE_FRACTIONS = [0.85, 0.9, 0.95];

/** Whole amounts a little under the asking price, and above the offer that a seller counters. */
function listSuggestedAmounts(
  { priceCents, currency }: Schemas['ListingCard'],
  lowerBound: number,
): number[] {
  const unit = 10 ** getCurrencyExponent(currency);
  const amounts = SUGGESTED_PRICE_FRACTIONS.map(
    fraction => Math.round((priceCents * fraction) / unit) * unit,
  );
  return [...new Set(amounts)].filter(amount => amount > lowerBound);
}

export type OfferSheetProps = ConversationProps & { sheet: SheetController };

type OfferFormProps = OfferSheetProps & {
  counteredOffer: Schemas['OfferDetail'] | null;
};

function OfferForm({
  sheet,
  conversation: { id: conversationId, listing, role },
  counteredOffer,
}: OfferFormProps): ReactElement {
  const { currency } = listing;
  const format = { ...usePlatform().locale, currency };
  const dispatch = useAppDispatch();
  const [makeOffer] = useMakeOfferMutation();
  const [formId] = useState(() => nanoid());
  const form = useForm({ defaultValues: { amountCents: '' } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'amountCents',
    rules: {
      validate: text => {
        const { minorUnits, error } = parsePrice(text, format);
        return minorUnits === 0 ? 'Enter an amount above zero' : error;
      },
    },
  });
  const submit = useFormSubmit(form, async values => {
    const amountCents = parsePrice(values.amountCents, format).minorUnits ?? 0;
    // Resending one amount after a timeout makes one offer.
    const offer = { amountCents, clientId: `${formId}-${amountCents}` };
    const counteredOfferId = counteredOffer?.id;
    try {
      await makeOffer({ conversationId, counteredOfferId, offer }).unwrap();
      sheet.close();
    } finally {
      void dispatch(synchronizeConversation(conversationId));
    }
  });
  const lowerBound = role === 'seller' ? (counteredOffer?.amountCents ?? 0) : 0;

  return (
    <>
      <Text color="secondary">
        {counteredOffer &&
          `They offered ${formatMoney(counteredOffer.amountCents, currency)}. `}
        The asking price is {formatMoney(listing.priceCents, currency)}. No
        money moves in the app.
      </Text>
      <PriceField
        label="Your offer"
        currency={currency}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={submit}
      />
      <View style={tw`flex-row flex-wrap gap-2`}>
        {listSuggestedAmounts(listing, lowerBound).map(amount => (
          <Chip
            key={amount}
            label={formatMoney(amount, currency)}
            onPress={() => field.onChange(formatPriceInput(amount, format))}
          />
        ))}
      </View>
      <OnlineSubmitButton
        label="Send offer"
        offlineLabel="Connect to send an offer"
        error={form.formState.errors.root?.message}
        isLoading={form.formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
}

/** Makes an offer, or counters the other member's open one. */
export function OfferSheet(props: OfferSheetProps): ReactElement {
  const { latestOffer, counterpart } = props.conversation;
  const isCounter =
    latestOffer?.status === 'open' && latestOffer.senderId === counterpart.id;
  return (
    <Sheet
      sheet={props.sheet}
      title={isCounter ? 'Make a counteroffer' : 'Make an offer'}
    >
      <OfferForm {...props} counteredOffer={isCounter ? latestOffer : null} />
    </Sheet>
  );
}
