import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { usePermission } from '../../hooks/usePermission';
import { usePlatform } from '../../platform/PlatformContext';
import { OptionRow } from '../ui/OptionRow';
import { PermissionOptionRow } from '../ui/PermissionOptionRow';
import { Sheet } from '../ui/Sheet';
import { useShowToast } from '../ui/Toast';
import type { SheetController } from '../ui/useSheet';
import { CameraModal } from './CameraModal';

export type PhotoSourceSheetProps = {
  sheet: SheetController;
  title: string;
  /** How many more photos fit. The camera closes after a shot taken while this is 1. */
  maxCount: number;
  /** Receives uncompressed temporary files: once for the gallery, and once per camera shot. */
  onPick: (uris: string[]) => void;
};

export function PhotoSourceSheet({
  sheet,
  title,
  maxCount,
  onPick,
}: PhotoSourceSheetProps): ReactElement {
  const { photoPicker } = usePlatform();
  const showToast = useShowToast();
  const permission = usePermission('camera');
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  const openCamera = async (): Promise<void> => {
    if (await permission.request()) {
      sheet.closeThen(() => setIsCameraOpen(true));
    }
  };

  const openGallery = async (): Promise<void> => {
    const uris = await photoPicker.pickPhotos(maxCount).catch(() => null);
    if (uris === null) {
      showToast({ message: 'Your photos couldn’t be opened', isError: true });
    } else if (uris.length > 0) {
      onPick(uris);
    }
  };

  return (
    <>
      <Sheet sheet={sheet} title={title}>
        <View>
          <PermissionOptionRow
            label="Take a photo"
            icon={Camera}
            isDenied={permission.status === 'denied'}
            deniedDescription="Camera access is off"
            onOpenSettings={permission.openSettings}
            onPress={() => void openCamera()}
          />
          <OptionRow
            label="Choose from gallery"
            icon={Images}
            onPress={() => sheet.closeThen(() => void openGallery())}
          />
        </View>
      </Sheet>
      {isCameraOpen && (
        <CameraModal
          onCapture={uri => {
            onPick([uri]);
            if (maxCount <= 1) {
              setIsCameraOpen(false);
            }
          }}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </>
  );
}
