import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { ActionBar } from '../../components/layout/ActionBar';
import { Button } from '../../components/ui/Button';
import { useShowToast } from '../../components/ui/Toast';

export type ContactBarProps = { email: string };

export function ContactBar({ email }: ContactBarProps): ReactElement {
  const showToast = useShowToast();

  const openMailApp = (): void =>
    void Linking.openURL(`mailto:${email}`).catch(() =>
      showToast({
        message: `No mail app found. Write to ${email}`,
        isError: true,
      }),
    );

  return (
    <ActionBar>
      <Button label="Write to us" icon={Mail} onPress={openMailApp} />
    </ActionBar>
  );
}
