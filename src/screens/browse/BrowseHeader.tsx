import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProfileButton } from '../../components/account/ProfileButton';
import { Logo } from '../../components/ui/Logo';
import { Text } from '../../components/ui/Text';
import { tw } from '../../constants/theme';
import { NotificationBell } from './NotificationBell';

export function BrowseHeader(): ReactElement {
  return (
    <View style={tw`min-h-14 flex-row items-center gap-2 px-margin py-1.5`}>
      <Logo />
      <Text role="heading" variant="section" style={tw`flex-1 text-[23px]`}>
        Boltyard
      </Text>
      <NotificationBell />
      <ProfileButton />
    </View>
  );
}
