import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ListingCardProps } from '../../components/listing/types';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { tw } from '../../constants/theme';
import { listSpecifications } from './specifications';

const COLUMN_COUNT = 3;

/** Three cells share a line. A cell widens for long or enlarged text instead of breaking a word. */
export function SpecificationGrid({ listing }: ListingCardProps): ReactElement {
  const specifications = listSpecifications(listing);
  // The last cell takes a short last line's spare width, which keeps the columns aligned.
  const fillerIndex =
    specifications.length > COLUMN_COUNT ? specifications.length - 1 : null;
  return (
    <Card style={tw`border-border-strong`}>
      {/* The negative margins clip the borders of the outermost cells. */}
      <View style={tw`-mb-px -mr-px flex-row flex-wrap`}>
        {specifications.map(({ label, value }, index) => (
          <View
            key={label}
            accessible
            style={[
              tw`min-w-[33.3%] max-w-full grow gap-1 border-b border-r border-border py-2.5 pl-3 pr-1.5`,
              index === fillerIndex && tw`grow-100`,
            ]}
          >
            <Text variant="label" color="tertiary">
              {label}
            </Text>
            <Text variant="figure">{value}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
