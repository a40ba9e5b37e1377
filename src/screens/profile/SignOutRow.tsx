import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ListRow } from '../../components/ui/ListRow';
import { useShowToast } from '../../components/ui/Toast';
import { useSheet } from '../../components/ui/useSheet';
import { signOut } from '../../store/accountThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnsentDataDescription } from '../../store/unsentData';

export function SignOutRow(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const sheet = useSheet();
  const unsentData = useAppSelector(selectUnsentDataDescription);

  const completeSignOut = (): void => {
    navigation.navigate('Tabs', { screen: 'Browse' }, { pop: true });
    void dispatch(signOut());
    showToast({ message: 'You’re signed out' });
  };

  return (
    <>
      <ListRow
        label="Sign out"
        icon={LogOut}
        variant="action"
        onPress={unsentData ? sheet.open : completeSignOut}
      />
      <ConfirmSheet
        sheet={sheet}
        title="Sign out?"
        message={`Signing out deletes ${unsentData} from this phone.`}
        confirmLabel="Delete and sign out"
        onConfirm={() => sheet.closeThen(completeSignOut)}
      />
    </>
  );
}
