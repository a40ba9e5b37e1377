import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { STAR_VALUES } from '../../components/reviews/ratings';
import { Field, getInputBoxStyle } from '../../components/ui/Field';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { tw } from '../../constants/theme';
import { formatCount } from '../../utils/text';

const STAR_LABELS = ['', 'Avoid', 'Disappointing', 'Okay', 'Good', 'Excellent'];

export type StarFieldProps = {
  /** 0 until a rating is chosen. */
  stars: number;
  error?: string;
  onChange: (stars: number) => void;
};

export function StarField({
  stars,
  error,
  onChange,
}: StarFieldProps): ReactElement {
  return (
    <Field
      label="Rating"
      error={error}
      labelAccessory={
        <Text variant="control" color="featured">
          {STAR_LABELS[stars]}
        </Text>
      }
    >
      <View
        role="radiogroup"
        aria-label="Rating"
        style={[getInputBoxStyle(Boolean(error)), tw`gap-0`]}
      >
        {STAR_VALUES.map(value => (
          <Touchable
            key={value}
            role="radio"
            aria-label={formatCount(value, 'star')}
            aria-checked={value === stars}
            onPress={() => onChange(value)}
            style={tw`h-18 flex-1 items-center justify-center`}
          >
            <Icon
              glyph={Star}
              size={34}
              color={value <= stars ? 'featured' : 'tertiary'}
              isFilled={value <= stars}
            />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
