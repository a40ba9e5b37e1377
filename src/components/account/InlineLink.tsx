import type { ReactElement } from 'react';
import { Text } from '../ui/Text';
import { tw } from '../../constants/theme';

export type InlineLinkProps = { label: string; onPress: () => void };

/** A link inside a sentence. */
export function InlineLink({ label, onPress }: InlineLinkProps): ReactElement {
  return (
    <Text
      role="link"
      color="accent"
      onPress={() => onPress()}
      style={tw`font-title`}
    >
      {label}
    </Text>
  );
}
