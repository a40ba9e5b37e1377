import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { TextInput } from '../../components/ui/TextInput';
import { tw } from '../../constants/theme';
import { LIMITS } from '../../constants/limits';

export type MyListingSearchProps = {
  value: string;
  onChange: (value: string) => void;
};

export function MyListingSearch({
  value,
  onChange,
}: MyListingSearchProps): ReactElement {
  return (
    <View
      style={tw`min-h-12 flex-row items-center gap-2.5 rounded-full border border-border-strong bg-surface pl-4 pr-1`}
    >
      <Icon glyph={Search} size={18} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label="Search your listings"
        placeholder="Search your listings"
        value={value}
        onChangeText={onChange}
        maxLength={LIMITS.searchQuery.maxLength}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          label="Clear text"
          icon={X}
          variant="plain"
          color="secondary"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
