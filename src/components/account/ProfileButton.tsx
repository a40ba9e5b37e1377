import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

/** For tab headers: opens Profile, or sign-in for a guest. */
export function ProfileButton(): ReactElement {
  const navigation = useNavigation();
  const { user, isGuest } = useCurrentUser();
  const openProfile = (): void => navigation.navigate('Profile');

  if (isGuest) {
    return (
      <IconButton
        label="Sign in"
        icon={UserRound}
        onPress={() => navigation.navigate('Auth', { initialForm: 'signIn' })}
      />
    );
  }
  if (!user?.profileCompleted) {
    return (
      <IconButton
        label="Profile"
        icon={UserRound}
        color="accent"
        onPress={openProfile}
      />
    );
  }
  return (
    <Touchable aria-label="Profile" onPress={openProfile}>
      <Avatar name={user.displayName} uri={user.avatarUrl} />
    </Touchable>
  );
}
