import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { IconButton } from '../ui/IconButton';

export const SEARCH_LABEL = 'Search listings';
export const SEARCH_PLACEHOLDER = 'Parts, cars, part numbers';

export type SearchPillProps = PropsWithChildren<{
  isActive?: boolean;
  onOpenFilters: () => void;
}>;

/** The frame of the search field, with its filter button. */
export function SearchPill({
  isActive = false,
  onOpenFilters,
  children,
}: SearchPillProps): ReactElement {
  return (
    <View
      style={[
        tw`mx-margin my-1.5 min-h-12 flex-row items-center rounded-full border bg-surface pr-[5px]`,
        isActive ? tw`border-accent` : tw`border-border-strong`,
      ]}
    >
      {children}
      <IconButton
        label="Filters"
        icon={SlidersHorizontal}
        variant="accent"
        size={36}
        onPress={onOpenFilters}
      />
    </View>
  );
}
