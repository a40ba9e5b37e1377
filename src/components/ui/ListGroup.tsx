import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { Card } from './Card';
import { Text } from './Text';

export type ListGroupProps = PropsWithChildren<{ title?: string }>;

/** A card of ListRows and SwitchRows with separators between them. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  return (
    <View style={tw`gap-2.5`}>
      {title ? (
        <Text role="heading" variant="label" color="tertiary" style={tw`mt-2`}>
          {title}
        </Text>
      ) : null}
      <Card>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={tw`h-px bg-border`} />}
            {child}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
