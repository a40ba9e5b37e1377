import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { PhotoSourceSheet } from '../../components/photos/PhotoSourceSheet';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { ErrorText } from '../../components/ui/ErrorText';
import { useShowToast } from '../../components/ui/Toast';
import { useSheet } from '../../components/ui/useSheet';
import { tw } from '../../constants/theme';
import type { CurrentUser } from '../../services/api/accountsApi';
import { ERROR_MESSAGES } from '../../services/api/errorMessages';
import { getErrorMessage, isApiError } from '../../services/api/errors';
import { useSetAvatarMutation } from '../../services/api/settingsApi';
import { compressPhoto, uploadPhoto } from '../../services/uploads/photoUpload';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export type AvatarEditorProps = { user: CurrentUser };

/** A change of the photo is saved at once, apart from the form. */
export function AvatarEditor({ user }: AvatarEditorProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const sheet = useSheet();
  const isOffline = useAppSelector(selectIsOffline);
  const [setAvatar] = useSetAvatarMutation();
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  const uploadAvatar = async (uri: string): Promise<string> => {
    const compressedUri = await dispatch(compressPhoto(uri));
    return (await dispatch(uploadPhoto(compressedUri))).id;
  };

  const saveAvatar = async (uri: string | undefined): Promise<void> => {
    setIsSaving(true);
    setErrorMessage(undefined);
    try {
      const imageId = uri ? await uploadAvatar(uri) : null;
      await setAvatar({ imageId }).unwrap();
      showToast({ message: uri ? 'Photo saved' : 'Photo removed' });
    } catch (error) {
      setErrorMessage(
        isApiError(error)
          ? getErrorMessage(error)
          : ERROR_MESSAGES.invalid_image,
      );
    }
    setIsSaving(false);
  };

  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row items-center gap-4`}>
        <Avatar name={user.displayName} uri={user.avatarUrl} size={84} />
        <View style={tw`flex-1 flex-row flex-wrap gap-1`}>
          <Button
            label={user.avatarUrl ? 'Change photo' : 'Add a photo'}
            icon={Camera}
            variant="secondary"
            size="small"
            isLoading={isSaving}
            isDisabled={isOffline}
            onPress={sheet.open}
          />
          {user.avatarUrl !== null && (
            <Button
              label="Remove"
              variant="plain"
              size="small"
              isDisabled={isOffline || isSaving}
              onPress={() => void saveAvatar(undefined)}
            />
          )}
        </View>
      </View>
      <ErrorText message={errorMessage} />
      <PhotoSourceSheet
        sheet={sheet}
        title="Profile photo"
        maxCount={1}
        onPick={([uri]) => void saveAvatar(uri)}
      />
    </View>
  );
}
