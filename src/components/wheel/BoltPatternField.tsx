import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { LIMITS } from '../../constants/limits';
import { tw } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSuggestBoltPatternsQuery } from '../../services/api/vehiclesApi';
import { formatBoltPattern } from '../../utils/wheels';
import { ErrorState } from '../ui/ErrorState';
import type { FieldProps } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { OptionRow } from '../ui/OptionRow';
import { PickerField } from '../ui/PickerField';
import { Sheet } from '../ui/Sheet';
import { Spinner } from '../ui/Spinner';
import { TextField } from '../ui/TextField';
import { useSheet } from '../ui/useSheet';

type PatternChoiceProps = {
  value: string | null | undefined;
  /** Also the label of the option that clears the value. */
  placeholder: string;
  onChange: (pattern: string | null) => void;
};

/** The server converts what is typed, so that "5x4.5" offers 5×114.3. */
function PatternSearch({
  value,
  placeholder,
  onChange,
}: PatternChoiceProps): ReactElement {
  const [text, setText] = useState('');
  const { data, error, isFetching, refetch } = useSuggestBoltPatternsQuery(
    useDebouncedValue(text),
  );
  const isUnreadable = !isFetching && data?.items.length === 0;
  return (
    <>
      <TextField
        label="In millimeters or inches"
        placeholder="e.g. 5x114.3 or 5x4.5"
        value={text}
        onChangeText={setText}
        error={isUnreadable ? 'Enter a pattern such as 5x114.3' : undefined}
        maxLength={LIMITS.boltPatterns.items.maxLength}
        autoCapitalize="none"
        autoCorrect={false}
        leading={<Icon glyph={Search} size={18} color="secondary" />}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`grow`}
      >
        {text === '' && (
          <OptionRow
            label={placeholder}
            isSelected={!value}
            onPress={() => onChange(null)}
          />
        )}
        {error && !isFetching ? (
          <ErrorState
            title="Couldn’t load the patterns"
            error={error}
            onRetry={() => void refetch()}
          />
        ) : (
          (data?.items.map(pattern => (
            <OptionRow
              key={pattern}
              label={formatBoltPattern(pattern)}
              isSelected={pattern === value}
              onPress={() => onChange(pattern)}
            />
          )) ?? <Spinner />)
        )}
      </ScrollView>
    </>
  );
}

export type BoltPatternFieldProps = FieldProps & PatternChoiceProps;

export function BoltPatternField({
  value,
  onChange,
  ...fieldProps
}: BoltPatternFieldProps): ReactElement {
  const sheet = useSheet();
  return (
    <>
      <PickerField
        valueText={value ? formatBoltPattern(value) : undefined}
        onPress={sheet.open}
        {...fieldProps}
      />
      <Sheet sheet={sheet} title={fieldProps.label} isFullHeight>
        <PatternSearch
          value={value}
          placeholder={fieldProps.placeholder}
          onChange={pattern => {
            onChange(pattern);
            sheet.close();
          }}
        />
      </Sheet>
    </>
  );
}
