import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { tw } from '../../constants/theme';
import type { SearchControlName } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { criteriaChanged } from '../../store/searchSlice';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { SEARCH_PLACEHOLDER, SearchPill } from './SearchPill';

/** Looks like the search field, and starts a new search on the Search tab. */
export function SearchShortcut(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const startSearch = (initialControl: SearchControlName): void => {
    dispatch(criteriaChanged(null));
    navigation.navigate('Tabs', {
      screen: 'Search',
      params: { initialControl },
    });
  };
  return (
    <SearchPill onOpenFilters={() => startSearch('filters')}>
      <Touchable
        aria-label={`Search ${SEARCH_PLACEHOLDER}`}
        onPress={() => startSearch('keyword')}
        style={tw`flex-1 flex-row items-center gap-2.5 self-stretch pl-3.5`}
      >
        <Icon glyph={Search} color="secondary" />
        <Text
          variant="input"
          color="tertiary"
          numberOfLines={1}
          style={tw`flex-1`}
        >
          {SEARCH_PLACEHOLDER}
        </Text>
      </Touchable>
    </SearchPill>
  );
}
