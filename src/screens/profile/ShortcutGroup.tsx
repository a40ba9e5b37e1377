import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';

/** The rows under the identity card: what the user has saved, and the moderator's tools. */
export function ShortcutGroup(): ReactElement {
  const navigation = useNavigation();

  return (
    <ListGroup>
      <ListRow
        label="My Listings"
        icon={Tag}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'MyListings' }, { pop: true })
        }
      />
    </ListGroup>
  );
}
