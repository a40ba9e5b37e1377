import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';

import { tw } from '../../constants/theme';
import { Field, type FieldProps, getInputBoxStyle } from './Field';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type PickerFieldProps = FieldProps & {
  valueText: string | undefined;
  placeholder: string;
  icon?: IconGlyph;
  onPress: () => void;
};

/** A field that shows its value and opens a sheet to change it. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
        accessibilityHint={fieldProps.error ?? fieldProps.hint}
        onPress={() => onPress()}
        style={getInputBoxStyle(Boolean(fieldProps.error))}
      >
        {icon && <Icon glyph={icon} size={18} color="accent" />}
        <Text
          variant="input"
          color={valueText ? 'primary' : 'tertiary'}
          numberOfLines={1}
          style={tw`flex-1`}
        >
          {valueText ?? placeholder}
        </Text>
        <Icon glyph={ChevronDown} size={18} color="secondary" />
      </Touchable>
    </Field>
  );
}
