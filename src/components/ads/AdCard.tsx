import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Gradient } from '../ui/Gradient';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';

export type AdCardProps = {
  headline: string;
  actionLabel: string;
  imageUrl?: string | null;
  onAction: () => void;
  /** Follows the “Ad” label. */
  labelAccessory?: ReactElement;
};

/** Only the button responds, so that a touch meant for a listing never opens an ad. */
export function AdCard({
  headline,
  actionLabel,
  imageUrl,
  onAction,
  labelAccessory,
}: AdCardProps): ReactElement {
  return (
    <Card testID="ad-card" style={tw`mt-3`}>
      <Gradient
        direction="right"
        from={{ color: 'avatar', opacity: 0.7 }}
        to={{ color: 'avatar', opacity: 0 }}
      />
      {/* The button moves to its own line when the headline would get too narrow. */}
      <View
        style={tw`min-h-[74px] flex-row flex-wrap content-center items-center justify-end gap-3 px-3.5 py-3`}
      >
        {imageUrl ? (
          <Photo uri={imageUrl} style={tw`size-12 rounded-[10px]`} />
        ) : null}
        <View style={tw`grow basis-[140px] gap-0.5`}>
          <View style={tw`flex-row items-center gap-1`}>
            <Text variant="label" color="secondary">
              Ad
            </Text>
            {labelAccessory}
          </View>
          <Text variant="cardTitle">{headline}</Text>
        </View>
        <Button
          label={actionLabel}
          variant="secondary"
          size="small"
          onPress={onAction}
        />
      </View>
    </Card>
  );
}
