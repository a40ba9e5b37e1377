import { useNavigation } from '@react-navigation/native';
import PackageX from 'lucide-react-native/icons/package-x';
import { type ReactElement, useEffect } from 'react';

import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { listingsApi } from '../../services/api/listingsApi';
import { useAppDispatch } from '../../store/hooks';

export function UnavailableListing(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  // The list that led here still shows the listing's card.
  useEffect(() => {
    dispatch(listingsApi.util.invalidateTags(['ListingList']));
  }, [dispatch]);
  return (
    <Screen>
      <StackHeader />
      <EmptyState
        icon={PackageX}
        title="No longer available"
        message="This listing has been taken down."
      >
        <Button
          label="Browse listings"
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Browse' }, { pop: true })
          }
        />
      </EmptyState>
    </Screen>
  );
}
