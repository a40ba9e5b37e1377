import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';

import { useAreaSynchronization } from '../../components/area/useAreaSynchronization';
import { Screen } from '../../components/layout/Screen';
import type { TextInputHandle } from '../../components/ui/TextInput';
import { useSheet } from '../../components/ui/useSheet';
import { tw } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import type { TabScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  criteriaChanged,
  type SearchCriteria,
  searchSubmitted,
  selectCriteria,
} from '../../store/searchSlice';
import { listAppliedFilters } from './filters/filters';
import { FilterSheet } from './FilterSheet';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { SearchStart } from './SearchStart';

export function SearchScreen({
  navigation,
  route,
}: TabScreenProps<'Search'>): ReactElement {
  useAreaSynchronization();
  const dispatch = useAppDispatch();
  const criteria = useAppSelector(selectCriteria);
  const filterSheet = useSheet();
  const inputRef = useRef<TextInputHandle>(null);
  const [editedText, setEditedText] = useState<string | null>(null);
  const text = editedText ?? criteria?.q ?? '';
  const showsResults = criteria !== null && editedText === null;

  const initialControl = route.params?.initialControl;
  const activateInitialControl = useEffectEvent(() => {
    navigation.setParams({ initialControl: undefined });
    if (initialControl === 'filters') {
      filterSheet.open();
    } else {
      inputRef.current?.focus();
    }
  });
  useEffect(() => {
    if (initialControl) {
      activateInitialControl();
    }
  }, [initialControl]);
  useEffect(
    () => navigation.addListener('blur', () => setEditedText(null)),
    [navigation],
  );

  const stopEditing = (): void => {
    setEditedText(null);
    inputRef.current?.blur();
  };
  useBackButton(editedText !== null, stopEditing);
  const submitSearch = (nextCriteria: SearchCriteria): void => {
    dispatch(searchSubmitted(nextCriteria));
    stopEditing();
  };
  const replaceQuery = (query: string): SearchCriteria => ({
    ...criteria,
    q: query.trim() || undefined,
  });
  const clearQuery = (): void => {
    const hasFilters = listAppliedFilters(criteria ?? {}).length > 0;
    dispatch(criteriaChanged(hasFilters ? replaceQuery('') : null));
    setEditedText(editedText === null ? null : '');
  };

  return (
    <Screen>
      <SearchField
        inputRef={inputRef}
        text={text}
        isEditing={editedText !== null}
        onEdit={setEditedText}
        onSubmit={() => submitSearch(replaceQuery(text))}
        onCancel={stopEditing}
        onClear={clearQuery}
        onOpenFilters={() => {
          inputRef.current?.blur();
          filterSheet.open();
        }}
      />
      {/* The results stay mounted during an edit, and so keep their layout and position. */}
      {criteria && (
        <View style={showsResults ? tw`flex-1` : tw`hidden`}>
          <SearchResults criteria={criteria} />
        </View>
      )}
      {!showsResults && (
        <SearchStart
          text={text.trim()}
          onSelectQuery={query => submitSearch(replaceQuery(query))}
          onSelectCategory={category => submitSearch({ category })}
        />
      )}
      <FilterSheet
        sheet={filterSheet}
        criteria={replaceQuery(text)}
        onApply={submitSearch}
      />
    </Screen>
  );
}
