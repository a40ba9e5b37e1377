import { useNavigation } from '@react-navigation/native';

import { useAppDispatch } from '../../store/hooks';
import { type SearchCriteria, searchSubmitted } from '../../store/searchSlice';

/** Returns a function that shows the results for `criteria` on the Search tab, from any screen. */
export function useOpenSearch(): (criteria: SearchCriteria) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return criteria => {
    dispatch(searchSubmitted(criteria));
    navigation.navigate('Tabs', { screen: 'Search' }, { pop: true });
  };
}
