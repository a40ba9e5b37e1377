import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { useShowToast } from '../../components/ui/Toast';
import { usePlatform } from '../../platform/PlatformContext';
import { FormSwitch } from './FormSwitch';

/** What a suspended user can still do, without a session. */
export function SuspensionHelp(): ReactElement {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const deletionUrl = `${usePlatform().apiUrl}/public/delete-account`;

  const openDeletionPage = (): void =>
    void Linking.openURL(deletionUrl).catch(() =>
      showToast({
        message: `No browser found. Go to ${deletionUrl}`,
        isError: true,
      }),
    );

  return (
    <View>
      <FormSwitch
        question="Suspended by mistake?"
        label="Contact us"
        onPress={() =>
          navigation.navigate('Legal', { documentName: 'contact' })
        }
      />
      <FormSwitch
        question="Want to leave?"
        label="Delete your account"
        onPress={openDeletionPage}
      />
    </View>
  );
}
