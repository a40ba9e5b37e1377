import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { FavoritesRow, SavedSearchesRow } from './SavedItemRows';
import { GarageRow } from './GarageRow';

/** The rows under the identity card: what the user has saved, and the moderator's tools. */
export function ShortcutGroup(): ReactElement {
  const navigation = useNavigation();
  const { user } = useCurrentUser();

  return (
    <ListGroup>
      <GarageRow />
      <FavoritesRow />
      <SavedSearchesRow />
      {user?.role === 'moderator' && (
        <ListRow
          label="Moderation"
          icon={ShieldCheck}
          onPress={() => navigation.navigate('Moderation')}
        />
      )}
    </ListGroup>
  );
}
