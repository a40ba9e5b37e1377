import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useBottomInset } from '../../components/layout/useBottomInset';
import { tw } from '../../constants/theme';
import { CategoryGrid, type CategoryGridProps } from './CategoryGrid';
import { KeywordSuggestions } from './KeywordSuggestions';
import { RecentSearches } from './RecentSearches';

export type SearchStartProps = {
  text: string;
  onSelectQuery: (query: string) => void;
  onSelectCategory: CategoryGridProps['onSelect'];
};

/** Suggestions for `text`, or recent searches and categories while it is empty. */
export function SearchStart({
  text,
  onSelectQuery,
  onSelectCategory,
}: SearchStartProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"

      contentContainerStyle={[
        tw`gap-3 px-margin pt-1.5`,
        { paddingBottom: bottomInset },
      ]}
    >
      {text ? (
        <KeywordSuggestions text={text} onSelect={onSelectQuery} />
      ) : (
        <>
          <RecentSearches onSelect={onSelectQuery} />
          <CategoryGrid onSelect={onSelectCategory} />
        </>
      )}
    </ScrollView>
  );
}
