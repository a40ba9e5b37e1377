import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import type { CurrentUser } from '../../services/api/accountsApi';
import { formatPhoneNumber } from '../../utils/phoneNumbers';

export type AccountGroupProps = { user: CurrentUser };

export function AccountGroup({ user }: AccountGroupProps): ReactElement {
  const navigation = useNavigation();

  return (
    <ListGroup title="Account">
      <ListRow
        label="E-mail"
        icon={Mail}
        value={user.email}
        onPress={() => navigation.navigate('ChangeEmail')}
      />
      <ListRow
        label="Phone"
        icon={Smartphone}
        value={user.phone ? formatPhoneNumber(user.phone) : undefined}
        onPress={() => navigation.navigate('ChangePhone')}
      />
      <ListRow
        label="Password"
        icon={KeyRound}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <ListRow
        label="Blocked users"
        icon={UserX}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
    </ListGroup>
  );
}
