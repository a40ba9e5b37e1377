import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getPublicName } from '../../components/account/publicName';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useShowToast } from '../../components/ui/Toast';
import { useShowError } from '../../components/ui/useShowError';
import { tw } from '../../constants/theme';
import { useSetBlockMutation } from '../../services/api/blocksApi';
import type { Schemas } from '../../services/api/types';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';

export type BlockedUserRowProps = { user: Schemas['PublicUser'] };

export function BlockedUserRow({ user }: BlockedUserRowProps): ReactElement {
  const showToast = useShowToast();
  const showError = useShowError();
  const isOffline = useAppSelector(selectIsOffline);
  const [setBlock, { isLoading }] = useSetBlockMutation();
  const name = getPublicName(user);

  const unblockUser = async (): Promise<void> => {
    const { error } = await setBlock({ userId: user.id, isBlocked: false });
    if (error) {
      showError(error);
    } else {
      showToast({ message: `${name} is unblocked` });
    }
  };

  return (
    <View style={tw`flex-row items-center gap-3.5 px-margin py-2.5`}>
      <Avatar name={name} uri={user.avatarUrl} size={48} />
      <Text variant="cardTitle" numberOfLines={2} style={tw`flex-1`}>
        {name}
      </Text>
      <Button
        label="Unblock"
        variant="secondary"
        size="small"
        isLoading={isLoading}
        isDisabled={isOffline}
        onPress={() => void unblockUser()}
      />
    </View>
  );
}
