import { FlashList } from '@shopify/flash-list';
import type { CountryCode } from 'libphonenumber-js/min';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { tw } from '../../constants/theme';
import {
  type Country,
  getCountry,
  searchCountries,
} from '../../utils/countries';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';
import type { SheetController } from '../ui/useSheet';

type CountryRowProps = {
  country: Country;
  isSelected: boolean;
  onPress: () => void;
};

function CountryRow({
  country,
  isSelected,
  onPress,
}: CountryRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${country.name} ${country.callingCode}`}
      onPress={onPress}
      style={tw`min-h-13 flex-row items-center gap-3 py-2`}
    >
      <Text variant="section">{country.flag}</Text>
      <Text
        variant="input"
        color={isSelected ? 'accent' : 'primary'}
        style={tw`flex-1`}
      >
        {country.name}
      </Text>
      <Text variant="figure" color={isSelected ? 'accent' : 'secondary'}>
        {country.callingCode}
      </Text>
    </Touchable>
  );
}

type CountryListProps = {
  value: CountryCode;
  onChange: (country: CountryCode) => void;
};

function CountryList({ value, onChange }: CountryListProps): ReactElement {
  const [query, setQuery] = useState('');
  const matches = searchCountries(query);
  const countries = query
    ? matches
    : [getCountry(value), ...matches.filter(({ code }) => code !== value)];

  return (
    <>
      <TextField
        label="Country or calling code"
        leading={<Icon glyph={Search} size={18} color="secondary" />}
        value={query}
        onChangeText={setQuery}
        placeholder="Search"
        autoCorrect={false}
        returnKeyType="search"
      />
      <FlashList
        key={query}
        data={countries}
        keyExtractor={country => country.code}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <CountryRow
            country={item}
            isSelected={item.code === value}
            onPress={() => onChange(item.code)}
          />
        )}
        ListEmptyComponent={
          <Text color="secondary" style={tw`py-6 text-center`}>
            No country matches. Try its calling code, like +44.
          </Text>
        }
      />
    </>
  );
}

export type CountrySheetProps = CountryListProps & { sheet: SheetController };

export function CountrySheet({
  sheet,
  value,
  onChange,
}: CountrySheetProps): ReactElement {
  return (
    <Sheet sheet={sheet} title="Country" isFullHeight>
      <CountryList
        value={value}
        onChange={country => {
          onChange(country);
          sheet.close();
        }}
      />
    </Sheet>
  );
}
