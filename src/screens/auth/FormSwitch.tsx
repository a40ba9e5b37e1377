import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { tw } from '../../constants/theme';

export type FormSwitchProps = {
  question: string;
  label: string;
  onPress: () => void;
};

/** Leads from sign-up to sign-in, and back. */
export function FormSwitch({
  question,
  label,
  onPress,
}: FormSwitchProps): ReactElement {
  return (
    <View
      style={tw`min-h-11 flex-row flex-wrap content-center items-center justify-center gap-x-1.5`}
    >
      <Text color="secondary">{question}</Text>
      <TextButton label={label} variant="cardTitle" onPress={onPress} />
    </View>
  );
}
