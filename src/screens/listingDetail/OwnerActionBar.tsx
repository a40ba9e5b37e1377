import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionBar } from '../../components/layout/ActionBar';
import { FeaturedEnd } from '../../components/owner/FeaturedEnd';
import { OwnerActionRow } from '../../components/owner/OwnerActionRow';
import { OwnerActionsProvider } from '../../components/owner/OwnerActionsProvider';
import type { ListingDetailProps } from './types';

export function OwnerActionBar({ listing }: ListingDetailProps): ReactElement {
  const navigation = useNavigation();
  return (
    <OwnerActionsProvider
      onDeleted={() =>
        navigation.navigate('Tabs', { screen: 'MyListings' }, { pop: true })
      }
    >
      <ActionBar>
        <FeaturedEnd listing={listing} />
        <OwnerActionRow listing={listing} />
      </ActionBar>
    </OwnerActionsProvider>
  );
}
