import { parseDigits } from 'libphonenumber-js/min';
import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { View } from 'react-native';
import { CodeField as CodeInput } from 'react-native-confirmation-code-field';
import { tw } from '../../constants/theme';
import { ErrorText } from '../ui/ErrorText';
import { getInputBoxStyle } from '../ui/Field';
import { Text } from '../ui/Text';
import { TEXT_INPUT_APPEARANCE } from '../ui/TextInput';

export const CODE_LENGTH = 6;

const CODE_PATTERN = new RegExp(`\\d{${CODE_LENGTH}}`);

/** Accepts separators, full-width digits, and a whole pasted message that contains other numbers. */
function parseCode(text: string): string {
  return (
    CODE_PATTERN.exec(text)?.[0] ?? parseDigits(text).slice(0, CODE_LENGTH)
  );
}

export type CodeFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Called when the last digit is typed, pasted or autofilled. */
  onComplete: () => void;
};

export function CodeField<Values extends FieldValues>({
  control,
  name,
  onComplete,
}: CodeFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  const handleChangeText = (text: string): void => {
    const code = parseCode(text);
    onChange(code);
    if (code.length === CODE_LENGTH && code !== value) {
      onComplete();
    }
  };

  return (
    <View style={tw`gap-2.5`}>
      <CodeInput
        ref={ref}
        aria-label={`${CODE_LENGTH}-digit code`}
        value={value}
        onChangeText={handleChangeText}
        cellCount={CODE_LENGTH}
        // The default limit would truncate pasted text before parseCode sees it.
        maxLength={undefined}
        // iOS offers Paste only in an input with a caret.
        caretHidden={value !== ''}
        autoFocus
        keyboardType="number-pad"
        keyboardAppearance={TEXT_INPUT_APPEARANCE.keyboardAppearance}
        textContentType="oneTimeCode"
        rootStyle={tw`gap-2`}
        textInputStyle={tw`text-transparent`}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[
              getInputBoxStyle(Boolean(error), isFocused),
              tw`min-h-15.5 flex-1 justify-center px-0`,
            ]}
          >
            {isFocused ? (
              <View style={tw`h-6.5 w-0.5 bg-accent`} />
            ) : (
              <Text variant="priceLarge">{symbol}</Text>
            )}
          </View>
        )}
      />
      <ErrorText message={error?.message} />
    </View>
  );
}
