import { type ReactElement, useContext } from 'react';
import { useController } from 'react-hook-form';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { ListingFormValues } from '../../store/listingFormValues';
import { FieldAnchorContext } from './fieldAnchors';

export type ListingFieldName = keyof ListingFormValues;

export type FieldState<Name extends ListingFieldName> = {
  value: ListingFormValues[Name];
  onChange: (value: ListingFormValues[Name]) => void;
  error: string | undefined;
};

export type ListingFieldProps<Name extends ListingFieldName> = {
  name: Name;
  /** Returns the error message. It runs only while the field is shown. */
  validate?: (
    value: ListingFormValues[Name],
    values: ListingFormValues,
  ) => string | undefined;
  style?: StyleProp<ViewStyle>;
  children: (field: FieldState<Name>) => ReactElement;
};

/** Binds one input to the listing form, which scrolls here when the value is invalid. */
export function ListingField<Name extends ListingFieldName>({
  name,
  validate,
  style,
  children: renderInput,
}: ListingFieldProps<Name>): ReactElement {
  const anchors = useContext(FieldAnchorContext);
  const { field, fieldState } = useController<
    ListingFormValues,
    ListingFieldName
  >({
    name,
    rules: { validate: (_value, values) => validate?.(values[name], values) },
  });
  const registerAnchor = (view: View | null): void => {
    if (view) {
      anchors.set(name, view);
    } else {
      anchors.delete(name);
    }
  };
  return (
    <View ref={registerAnchor} collapsable={false} style={style}>
      {renderInput({
        value: field.value as ListingFormValues[Name],
        onChange: field.onChange,
        error: fieldState.error?.message,
      })}
    </View>
  );
}
