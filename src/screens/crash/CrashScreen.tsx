import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { tw } from '../../constants/theme';

export type CrashScreenProps = {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
  hideSplashScreen: () => void;
};

/** The fallback of an error boundary. It uses no provider, since one may have failed. */
export function CrashScreen({
  title,
  message,
  actionLabel,
  onAction,
  hideSplashScreen,
}: CrashScreenProps): ReactElement {
  useEffect(() => hideSplashScreen(), [hideSplashScreen]);
  useAnnouncement(title);
  return (
    <View style={tw`flex-1 bg-background`}>
      <EmptyState icon={Wrench} tone="danger" title={title} message={message}>
        <Button label={actionLabel} onPress={onAction} />
      </EmptyState>
    </View>
  );
}
