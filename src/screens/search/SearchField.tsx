import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import {
  SEARCH_LABEL,
  SEARCH_PLACEHOLDER,
  SearchPill,
} from '../../components/search/SearchPill';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { TextInput, type TextInputHandle } from '../../components/ui/TextInput';
import { LIMITS } from '../../constants/limits';
import { tw } from '../../constants/theme';

export type SearchFieldProps = {
  inputRef: Ref<TextInputHandle>;
  text: string;
  isEditing: boolean;
  /** Also called on focus, with the unchanged text. */
  onEdit: (text: string) => void;
  onSubmit: () => void;
  onCancel: () => void;
  onClear: () => void;
  onOpenFilters: () => void;
};

export function SearchField({
  inputRef,
  text,
  isEditing,
  onEdit,
  onSubmit,
  onCancel,
  onClear,
  onOpenFilters,
}: SearchFieldProps): ReactElement {
  return (
    <SearchPill isActive={isEditing} onOpenFilters={onOpenFilters}>
      {isEditing ? (
        <IconButton
          label="Cancel"
          icon={ArrowLeft}
          variant="plain"
          onPress={onCancel}
        />
      ) : (
        <View style={tw`w-11 pl-3.5`}>
          <Icon glyph={Search} color="secondary" />
        </View>
      )}
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={SEARCH_LABEL}
        placeholder={SEARCH_PLACEHOLDER}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.searchQuery.maxLength}
        value={text}
        onFocus={() => onEdit(text)}
        onChangeText={onEdit}
        onSubmitEditing={onSubmit}
      />
      {text !== '' && (
        <IconButton
          label="Clear search"
          icon={X}
          variant="plain"
          color="secondary"
          onPress={onClear}
        />
      )}
    </SearchPill>
  );
}
