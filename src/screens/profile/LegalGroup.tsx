import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';

export function LegalGroup(): ReactElement {
  const navigation = useNavigation();

  return (
    <ListGroup title="About">
      <ListRow
        label="Terms of Use"
        icon={FileText}
        onPress={() => navigation.navigate('Legal', { documentName: 'terms' })}
      />
      <ListRow
        label="Privacy Policy"
        icon={Lock}
        onPress={() =>
          navigation.navigate('Legal', { documentName: 'privacy' })
        }
      />
    </ListGroup>
  );
}
