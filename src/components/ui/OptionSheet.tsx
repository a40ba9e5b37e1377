import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Option } from './option';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import type { SheetController } from './useSheet';

export type OptionSheetProps<Value> = {
  sheet: SheetController;
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

export function OptionSheet<Value>({
  sheet,
  title,
  options,
  value,
  onChange,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet sheet={sheet} title={title}>
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value: optionValue, ...option }) => (
          <OptionRow
            key={option.label}
            {...option}
            isSelected={optionValue === value}
            onPress={() => {
              onChange(optionValue);
              sheet.close();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
