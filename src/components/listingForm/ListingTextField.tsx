import type { ReactElement } from 'react';

import type { ListingFormValues } from '../../store/listingFormValues';
import { countCharacters } from '../../utils/text';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { FieldCounter } from './FieldCounter';
import {
  ListingField,
  type ListingFieldName,
  type ListingFieldProps,
} from './ListingField';

/** A counter appears once the text takes this share of its limit. */
const COUNTER_THRESHOLD = 0.75;

type TextFieldName = {
  [Name in ListingFieldName]: string extends ListingFormValues[Name]
    ? Name
    : never;
}[ListingFieldName];

export type ListingTextFieldProps = TextFieldProps &
  Pick<ListingFieldProps<TextFieldName>, 'name' | 'validate'> & {
    /** Unlike `maxLength`, it never cuts pasted text. */
    countedLength?: number;
  };

export function ListingTextField({
  name,
  validate,
  style,
  countedLength = Infinity,
  ...props
}: ListingTextFieldProps): ReactElement {
  return (
    <ListingField name={name} validate={validate} style={style}>
      {({ value, onChange, error }) => {
        const length = countCharacters(value);
        return (
          <TextField
            value={value}
            onChangeText={onChange}
            error={error}
            returnKeyType={props.multiline ? 'default' : 'done'}
            labelAccessory={
              length >= countedLength * COUNTER_THRESHOLD && (
                <FieldCounter count={length} maxCount={countedLength} />
              )
            }
            {...props}
          />
        );
      }}
    </ListingField>
  );
}
