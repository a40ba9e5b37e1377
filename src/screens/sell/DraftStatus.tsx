import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { useSheet } from '../../components/ui/useSheet';
import { tw } from '../../constants/theme';
import { selectHasDraft } from '../../store/draftSlice';
import { clearDraft } from '../../store/draftThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export function DraftStatus(): ReactElement {
  const dispatch = useAppDispatch();
  const hasDraft = useAppSelector(selectHasDraft);
  const sheet = useSheet();
  return (
    <View style={tw`flex-row items-center gap-1.5`}>
      {hasDraft && (
        <>
          <Icon glyph={Check} size={15} color="success" />
          <Text variant="secondary" color="secondary">
            Draft saved
          </Text>
          <IconButton
            label="Discard draft"
            icon={Trash}
            color="secondary"
            onPress={sheet.open}
            style={tw`ml-1.5`}
          />
        </>
      )}
      <ConfirmSheet
        sheet={sheet}
        title="Discard this draft?"
        message="The photos you added and everything you typed will be cleared."
        confirmLabel="Discard"
        onConfirm={() => {
          dispatch(clearDraft());
          sheet.close();
        }}
      />
    </View>
  );
}
