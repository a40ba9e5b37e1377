import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { Option } from '../../components/ui/option';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { tw } from '../../constants/theme';

export type ResultsLayout = 'list' | 'map';

const LAYOUT_OPTIONS: Option<ResultsLayout>[] = [
  { value: 'list', label: 'List', icon: List },
  { value: 'map', label: 'Map', icon: MapIcon },
];

export type ResultsToolbarProps = PropsWithChildren<{
  /** Undefined while the count is unknown. */
  countLabel: string | undefined;
  layout: ResultsLayout;
  onLayoutChange: (layout: ResultsLayout) => void;
}>;

/** The children follow the count. */
export function ResultsToolbar({
  countLabel,
  layout,
  onLayoutChange,
  children,
}: ResultsToolbarProps): ReactElement {
  useAnnouncement(countLabel);
  return (
    <View style={tw`min-h-12 flex-row items-center gap-2 px-margin pb-1`}>
      <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-2`}>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {countLabel ?? 'Results'}
        </Text>
        {children}
      </View>
      <SegmentedControl
        isCompact
        label="Show results as"
        options={LAYOUT_OPTIONS}
        value={layout}
        onChange={onLayoutChange}
      />
    </View>
  );
}
