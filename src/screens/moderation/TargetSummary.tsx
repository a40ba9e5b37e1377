import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/ui/Avatar';
import { Photo } from '../../components/ui/Photo';
import { Text } from '../../components/ui/Text';
import { tw } from '../../constants/theme';
import type { Target } from './types';

export type TargetSummaryProps = { target: Target; caption: string };

export function TargetSummary({
  target,
  caption,
}: TargetSummaryProps): ReactElement {
  return (
    <View style={tw`flex-row items-center gap-3`}>
      {target.type === 'user' ? (
        <Avatar name={target.title} uri={target.thumbnailUrl} size={56} />
      ) : (
        <Photo uri={target.thumbnailUrl} style={tw`size-14 rounded-[12px]`} />
      )}
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="cardTitle" numberOfLines={2}>
          {target.title}
        </Text>
        {caption ? (
          <Text variant="secondary" color="secondary" numberOfLines={2}>
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
