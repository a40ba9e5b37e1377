import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { selectUploadProgress } from '../../services/uploads/submitWithPhotos';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import type { ListingFormValues } from '../../store/listingFormValues';
import { ActionBar } from '../layout/ActionBar';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

function UploadProgress(): ReactElement | null {
  const photos = useWatch<ListingFormValues, 'photos'>({ name: 'photos' });
  const progress = useAppSelector(state => selectUploadProgress(state, photos));
  if (progress === 1) {
    return null;
  }
  return (
    <View style={tw`gap-2 pb-1`}>
      <View style={tw`flex-row justify-between`}>
        <Text variant="control">Uploading photos</Text>
        <Text variant="specification" color="secondary">
          {Math.round(progress * 100)}%
        </Text>
      </View>
      <ProgressBar label="Uploading photos" progress={progress} />
    </View>
  );
}

export type SubmitBarProps = {
  label: string;
  offlineLabel: string;
  isSubmitting: boolean;
  error: string | undefined;
  onSubmit: () => void;
};

export function SubmitBar({
  label,
  offlineLabel,
  isSubmitting,
  error,
  onSubmit,
}: SubmitBarProps): ReactElement {
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <ActionBar>
      {isSubmitting && <UploadProgress />}
      <ErrorText message={error} />
      <Button
        label={isOffline ? offlineLabel : label}
        icon={isOffline ? WifiOff : undefined}
        variant={isOffline ? 'secondary' : 'primary'}
        isDisabled={isOffline}
        isLoading={isSubmitting}
        onPress={onSubmit}
      />
    </ActionBar>
  );
}
