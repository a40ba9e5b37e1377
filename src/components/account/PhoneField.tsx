import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import MaskInput from 'react-native-mask-input';
import { tw } from '../../constants/theme';
import { getCountry } from '../../utils/countries';
import {
  convertToE164,
  createPhoneMask,
  parsePhoneInput,
  type PhoneInput,
} from '../../utils/phoneNumbers';
import { Field, getInputBoxStyle } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TEXT_INPUT_APPEARANCE } from '../ui/TextInput';
import { Touchable } from '../ui/Touchable';
import { useSheet } from '../ui/useSheet';
import { CountrySheet } from './CountrySheet';

const LABEL = 'Mobile number';

export type PhoneValues = { phone: PhoneInput };

export type PhoneFieldProps = {
  /** Omitted inside a FormProvider, whose form may have further fields. */
  control?: Control<PhoneValues>;
  onSubmit: () => void;
};

export function PhoneField({
  control,
  onSubmit,
}: PhoneFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'phone',
    rules: {
      validate: phone =>
        convertToE164(phone) !== null || 'Enter your full mobile number',
    },
  });
  const sheet = useSheet();
  const [isFocused, setIsFocused] = useState(false);
  const country = getCountry(value.country);

  return (
    <Field
      label={LABEL}
      error={error?.message}
      hint="Other people never see your number."
    >
      <View style={getInputBoxStyle(Boolean(error), isFocused)}>
        <Touchable
          aria-label={`Country: ${country.name} ${country.callingCode}`}
          onPress={sheet.open}
          style={tw`mr-1 min-w-11 flex-row items-center gap-1.5 self-stretch border-r border-border pr-2.5`}
        >
          {!value.digits.startsWith('+') && (
            <Text variant="input">{`${country.flag} ${country.callingCode}`}</Text>
          )}
          <Icon glyph={ChevronDown} size={16} color="secondary" />
        </Touchable>
        <MaskInput
          {...TEXT_INPUT_APPEARANCE}
          ref={ref}
          aria-label={LABEL}
          value={value.digits}
          mask={(text = '') => createPhoneMask(text, value.country)}
          onChangeText={text => onChange(parsePhoneInput(text, value.country))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={onSubmit}
          placeholder=""
          autoFocus
          autoComplete="tel"
          keyboardType="phone-pad"
          returnKeyType="send"
        />
      </View>
      <CountrySheet
        sheet={sheet}
        value={value.country}
        onChange={code =>
          onChange({
            country: code,
            digits: value.digits.startsWith('+') ? '' : value.digits,
          })
        }
      />
    </Field>
  );
}
