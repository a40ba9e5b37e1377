import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import { ErrorText } from '../../components/ui/ErrorText';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { tw } from '../../constants/theme';
import type { Schemas } from '../../services/api/types';
import { InlineLink } from '../../components/account/InlineLink';

export type TermsFieldProps = { control: Control<Schemas['SignUpRequest']> };

export function TermsField({ control }: TermsFieldProps): ReactElement {
  const navigation = useNavigation();
  const { field, fieldState } = useController({
    control,
    name: 'acceptedTerms',
    rules: { required: 'Accept the terms to create your account' },
  });

  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row items-center`}>
        <Touchable
          role="checkbox"
          aria-label="I accept the Terms of Use and the Privacy Policy"
          aria-checked={field.value}
          onPress={() => field.onChange(!field.value)}
          style={tw`h-11 w-11 justify-center`}
        >
          <View
            style={[
              tw`h-7 w-7 items-center justify-center rounded-lg border border-tertiary bg-surface`,
              field.value && tw`border-accent bg-accent`,
              fieldState.invalid && tw`border-danger`,
            ]}
          >
            {field.value && <Icon glyph={Check} size={18} color="on-accent" />}
          </View>
        </Touchable>
        <Text color="secondary" style={tw`flex-1`}>
          I accept the{' '}
          <InlineLink
            label="Terms of Use"
            onPress={() =>
              navigation.navigate('Legal', { documentName: 'terms' })
            }
          />{' '}
          and the{' '}
          <InlineLink
            label="Privacy Policy"
            onPress={() =>
              navigation.navigate('Legal', { documentName: 'privacy' })
            }
          />
        </Text>
      </View>
      <ErrorText message={fieldState.error?.message} />
    </View>
  );
}
