import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { getErrorMessage } from '../../services/api/errors';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { Badge } from '../ui/Badge';
import { CARD_STYLE } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { computeFeaturedEnd, type FeatureOption } from './featureOptions';
import type { FeaturePurchaseState } from './useFeaturePurchase';

export type FeatureOptionListProps = {
  purchase: FeaturePurchaseState;
  featuredUntil: string | null;
};

function OptionCard({
  option,
  purchase,
  featuredUntil,
}: FeatureOptionListProps & { option: FeatureOption }): ReactElement {
  const isSelected = option.key === purchase.selectedOption?.key;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={purchase.isSubmitting}
      onPress={() => purchase.selectOption(option)}
      style={[
        CARD_STYLE,
        tw`min-h-17.5 flex-row items-center gap-3 px-3.5 py-2.5`,
        isSelected && tw`border-featured bg-featured-tint`,
      ]}
    >
      <View
        style={[
          tw`size-5.5 rounded-full`,
          isSelected
            ? tw`border-[7px] border-featured`
            : tw`border-2 border-tertiary`,
        ]}
      />
      <View style={tw`flex-1`}>
        <Text variant="heading">{formatCount(option.days, 'day')}</Text>
        <Text variant="secondary" color="secondary">
          Until {formatDate(computeFeaturedEnd(featuredUntil, option.days))}
        </Text>
      </View>
      {option.displayPrice === null ? (
        <Badge label="Already paid" tone="success" />
      ) : (
        <Text variant="price">{option.displayPrice}</Text>
      )}
    </Touchable>
  );
}

export function FeatureOptionList(props: FeatureOptionListProps): ReactElement {
  const { options, isLoading, productError, reloadProducts } = props.purchase;
  if (isLoading) {
    return (
      <Skeleton style={tw`gap-3`}>
        <SkeletonBlock style={tw`h-17.5 rounded-card`} />
        <SkeletonBlock style={tw`h-17.5 rounded-card`} />
      </Skeleton>
    );
  }
  return (
    <>
      {options.length > 0 && (
        <View role="radiogroup" aria-label="Duration" style={tw`gap-3`}>
          {options.map(option => (
            <OptionCard key={option.key} option={option} {...props} />
          ))}
        </View>
      )}
      {productError !== undefined && (
        <Notice
          icon={TriangleAlert}
          iconColor="danger"
          message={getErrorMessage(productError)}
          action={{ label: 'Retry', onPress: reloadProducts }}
        />
      )}
    </>
  );
}
