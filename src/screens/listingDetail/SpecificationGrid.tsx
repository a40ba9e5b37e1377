import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ListingCardProps } from '../../components/listing/types';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { tw } from '../../constants/theme';
import { listSpecifications } from './specifications';

/** Three cells share a line. A cell widens for long or enlarged text instead of breaking a word. */
export function SpecificationGrid({ listing }: ListingCardProps): ReactElement {
  return (
    <Card style={tw`border-border-strong`}>
      {/* The negative margins clip the borders of the outermost cells. */}
      <View style={tw`-mb-px -mr-px flex-row flex-wrap`}>
        {listSpecifications(listing).map(({ label, value }) => (
          <View
            key={label}
            accessible
            style={tw`min-w-[33.3%] max-w-full grow gap-1 border-b border-r border-border py-2.5 pl-3 pr-1.5`}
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
