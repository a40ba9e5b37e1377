import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ListingCardProps } from '../../components/listing/types';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { tw } from '../../constants/theme';
import { listSpecifications } from './specifications';

const COLUMN_COUNT = 3;

/** The cells of a single line share its width; otherwise the last cell fills the last line. */
export function SpecificationGrid({ listing }: ListingCardProps): ReactElement {
  const specifications = listSpecifications(listing);
  const isSingleLine = specifications.length <= COLUMN_COUNT;
  return (
    <Card style={tw`border-border-strong`}>
      {/* The negative margins clip the borders of the outermost cells. */}
      <View style={tw`-mb-px -mr-px flex-row flex-wrap`}>
        {specifications.map(({ label, value }, index) => (
          <View
            key={label}
            accessible
            style={[
              tw`w-[33.3%] gap-1 border-b border-r border-border py-2.5 pl-3`,
              (isSingleLine || index === specifications.length - 1) && tw`grow`,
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
