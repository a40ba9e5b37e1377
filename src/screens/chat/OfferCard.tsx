import HandCoins from 'lucide-react-native/icons/hand-coins';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Badge, type BadgeProps } from '../../components/ui/Badge';
import { Button, type ButtonProps } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { tw } from '../../constants/theme';
import {
  type OfferResolution,
  useResolveOfferMutation,
} from '../../services/api/offersApi';
import type { Schemas } from '../../services/api/types';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import { formatMoney } from '../../utils/money';
import type { ConversationProps } from './types';
import { useConversationAction } from './useConversationAction';

const STATUS_BADGES: Record<Schemas['OfferStatus'], BadgeProps | null> = {
  open: null,
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  countered: { label: 'Countered' },
  withdrawn: { label: 'Withdrawn' },
  closed: { label: 'Closed' },
};

export type OfferCardProps = ConversationProps & {
  offer: Schemas['OfferDetail'];
  isOwn: boolean;
  onCounter: () => void;
};

function OfferActions({
  offer,
  isOwn,
  conversation,
  onCounter,
}: OfferCardProps): ReactElement {
  const [resolveOffer] = useResolveOfferMutation();
  const { isPending, run } = useConversationAction(conversation.id);
  const [chosenResolution, setChosenResolution] = useState<OfferResolution>();
  const isOffline = useAppSelector(selectIsOffline);
  const sharedProps = {
    size: 'small',
    variant: 'secondary',
    isDisabled: isOffline || isPending,
    style: tw`grow px-2.5`,
  } satisfies Partial<ButtonProps>;
  const getProps = (
    resolution: OfferResolution,
  ): Omit<ButtonProps, 'label'> => ({
    ...sharedProps,
    isLoading: isPending && chosenResolution === resolution,
    onPress: () => {
      setChosenResolution(resolution);
      void run(resolveOffer({ offerId: offer.id, resolution }));
    },
  });
  return (
    <>
      <View style={tw`mt-1 flex-row flex-wrap gap-1.5`}>
        {isOwn ? (
          <Button label="Withdraw" {...getProps('withdraw')} />
        ) : (
          <>
            <Button label="Decline" {...getProps('decline')} />
            <Button label="Counter" {...sharedProps} onPress={onCounter} />
            <Button label="Accept" {...getProps('accept')} variant="primary" />
          </>
        )}
      </View>
      {isOffline && (
        <Text variant="caption" color="secondary">
          Offers need a connection.
        </Text>
      )}
    </>
  );
}

export function OfferCard(props: OfferCardProps): ReactElement {
  const { offer, isOwn, conversation } = props;
  const badge = STATUS_BADGES[offer.status];
  const isOpen = offer.status === 'open';
  const isCurrent = isOpen || offer.status === 'accepted';
  const color = isCurrent ? 'accent' : 'tertiary';
  const noun = offer.counteredOfferId ? 'Counteroffer' : 'Offer';
  return (
    <Card style={tw`w-68 max-w-full gap-1 p-3.5`}>
      <View style={tw`flex-row items-center gap-1.5`}>
        <Icon glyph={HandCoins} size={16} color={color} />
        <Text variant="label" color={color} style={tw`flex-1`}>
          {isOwn ? `Your ${noun.toLowerCase()}` : noun}
        </Text>
        {badge && <Badge {...badge} />}
      </View>
      <View style={tw`flex-row flex-wrap items-baseline gap-x-2`}>
        <Text variant="priceMedium" color={isCurrent ? 'primary' : 'tertiary'}>
          {formatMoney(offer.amountCents, offer.currency)}
        </Text>
        <Text variant="secondary" color="secondary">
          asking {formatMoney(offer.askingPriceCents, offer.currency)}
        </Text>
      </View>
      {isOpen && !conversation.sendRestriction && <OfferActions {...props} />}
    </Card>
  );
}
