import Zap from 'lucide-react-native/icons/zap';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { tw } from '../../constants/theme';
import { getErrorMessage } from '../../services/api/errors';
import type { Schemas } from '../../services/api/types';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { IconCircle } from '../ui/IconCircle';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useShowToast } from '../ui/Toast';
import { useAnnouncement } from '../ui/useAnnouncement';
import type { SheetController } from '../ui/useSheet';
import { FeatureOptionList } from './FeatureOptionList';
import type { FeatureOption } from './featureOptions';
import { describeOutcome } from './purchaseResult';
import {
  type FeaturePurchaseState,
  useFeaturePurchase,
} from './useFeaturePurchase';

function getSubmitLabel(option: FeatureOption | undefined): string {
  if (!option) {
    return 'Feature listing';
  }
  return option.displayPrice === null
    ? 'Use credit'
    : `Feature for ${option.displayPrice}`;
}

function getFootnote({
  outcome,
  selectedOption,
}: FeaturePurchaseState): string {
  if (outcome?.status === 'cancelled') {
    return 'Purchase cancelled. You weren’t charged.';
  }
  return selectedOption?.displayPrice === null
    ? 'From an earlier purchase. Nothing to pay.'
    : 'One payment through your app store. No renewal.';
}

function PurchaseFooter({
  purchase,
}: {
  purchase: FeaturePurchaseState;
}): ReactElement {
  const { selectedOption, outcome, isSubmitting, submit } = purchase;
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <>
      {outcome?.status === 'failed' && (
        <ErrorText message={getErrorMessage(outcome.error)} />
      )}
      <Button
        label={
          isOffline ? 'Connect to feature' : getSubmitLabel(selectedOption)
        }
        variant="featured"
        isLoading={isSubmitting}
        isDisabled={isOffline || !selectedOption}
        onPress={() => selectedOption && void submit(selectedOption)}
      />
      <Text
        aria-live="polite"
        variant="caption"
        color={outcome?.status === 'cancelled' ? 'primary' : 'secondary'}
        style={tw`mt-1 text-center`}
      >
        {getFootnote(purchase)}
      </Text>
    </>
  );
}

export type FeatureSheetProps = {
  sheet: SheetController;
  listing: Pick<Schemas['ListingDetail'], 'id' | 'title' | 'featuredUntil'>;
};

export function FeatureSheet({
  sheet,
  listing,
}: FeatureSheetProps): ReactElement {
  const purchase = useFeaturePurchase(listing.id);
  const result = describeOutcome(purchase.outcome, listing.title);
  const showToast = useShowToast();
  useAnnouncement(sheet.isOpen ? result?.title : undefined);

  // The seller can close the sheet while the receipt is being verified.
  const reportResultIfClosed = useEffectEvent(() => {
    if (result && !sheet.isOpen) {
      showToast({ message: result.title, isError: result.tone === 'danger' });
    }
  });
  useEffect(() => reportResultIfClosed(), [purchase.outcome]);

  if (result) {
    return (
      <Sheet
        sheet={sheet}
        title={result.title}
        illustration={<IconCircle icon={result.icon} tone={result.tone} />}
        footer={
          <Button label="Done" variant="secondary" onPress={sheet.close} />
        }
      >
        <Text color="secondary">{result.message}</Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      sheet={sheet}
      title="Put it at the top"
      illustration={<IconCircle icon={Zap} tone="featured" />}
      footer={<PurchaseFooter purchase={purchase} />}
    >
      <Text color="secondary">
        Shown above regular listings in Browse and Search, in a large card.
      </Text>
      <FeatureOptionList
        purchase={purchase}
        featuredUntil={listing.featuredUntil}
      />
    </Sheet>
  );
}
