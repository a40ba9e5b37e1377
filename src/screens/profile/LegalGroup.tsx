import { useNavigation } from '@react-navigation/native';
import Database from 'lucide-react-native/icons/database';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';

const ROWS = [
  { documentName: 'safety', label: 'Safety tips', icon: ShieldCheck },
  { documentName: 'contact', label: 'Contact us', icon: LifeBuoy },
  { documentName: 'terms', label: 'Terms of Use', icon: FileText },
  { documentName: 'privacy', label: 'Privacy Policy', icon: Lock },
  { documentName: 'credits', label: 'Data credits', icon: Database },
] as const;

export function LegalGroup(): ReactElement {
  const navigation = useNavigation();

  return (
    <ListGroup title="About">
      {ROWS.map(({ documentName, label, icon }) => (
        <ListRow
          key={documentName}
          label={label}
          icon={icon}
          onPress={() => navigation.navigate('Legal', { documentName })}
        />
      ))}
    </ListGroup>
  );
}
