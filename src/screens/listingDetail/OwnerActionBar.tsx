import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionBar } from '../../components/layout/ActionBar';
import { FeaturedEnd } from '../../components/owner/FeaturedEnd';
import { OwnerActionRow } from '../../components/owner/OwnerActionRow';
import { OwnerActionsProvider } from '../../components/owner/OwnerActionsProvider';
import { Text } from '../../components/ui/Text';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import type { ListingDetailProps } from './types';

export function OwnerActionBar({ listing }: ListingDetailProps): ReactElement {
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <OwnerActionsProvider
      onDeleted={() =>
        navigation.navigate('Tabs', { screen: 'MyListings' }, { pop: true })
      }
    >
      <ActionBar>
        <FeaturedEnd listing={listing} />
        {isOffline && (
          <Text variant="secondary" color="secondary">
            Connect to make changes
          </Text>
        )}
        <OwnerActionRow listing={listing} />
      </ActionBar>
    </OwnerActionsProvider>
  );
}
