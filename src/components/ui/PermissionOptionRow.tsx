import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '../../constants/theme';
import { OptionRow, type OptionRowProps } from './OptionRow';
import { Spinner } from './Spinner';
import { TextButton } from './TextButton';

export type PermissionOptionRowProps = OptionRowProps & {
  isDenied: boolean;
  deniedDescription: string;
  onOpenSettings: () => void;
  isLoading?: boolean;
};

/** An action that needs a permission. When denied, it is greyed out beside a link to Settings. */
export function PermissionOptionRow({
  isDenied,
  deniedDescription,
  onOpenSettings,
  isLoading = false,
  description,
  ...rowProps
}: PermissionOptionRowProps): ReactElement {
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <View style={tw`flex-1`}>
        <OptionRow
          {...rowProps}
          description={isDenied ? deniedDescription : description}
          isDisabled={isDenied || isLoading}
        />
      </View>
      {isLoading && <Spinner />}
      {isDenied && <TextButton label="Settings" onPress={onOpenSettings} />}
    </View>
  );
}
