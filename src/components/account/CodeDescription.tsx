import type { ReactElement } from 'react';
import { CODE_LENGTH } from './CodeField';
import { Text } from '../ui/Text';
import { tw } from '../../constants/theme';
import { InlineLink } from './InlineLink';

export type CodeDescriptionProps = {
  destination: string;
  onChangeDestination: () => void;
  prefix?: string;
};

export function CodeDescription({
  destination,
  onChangeDestination,
  prefix = 'We sent',
}: CodeDescriptionProps): ReactElement {
  return (
    <>
      {prefix} a {CODE_LENGTH}-digit code to{' '}
      <Text style={tw`font-title`}>{destination}</Text>. It works for 10
      minutes. <InlineLink label="Change" onPress={onChangeDestination} />
    </>
  );
}
