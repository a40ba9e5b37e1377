import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '../../services/api/errors';
import type { Schemas } from '../../services/api/types';
import { useDecodeVinMutation } from '../../services/api/vehiclesApi';
import { Spinner } from '../ui/Spinner';
import { TextButton } from '../ui/TextButton';
import { TextField } from '../ui/TextField';

function describeResult(result: Schemas['DecodedVin'] | undefined): string {
  if (!result) {
    return 'It’s only used to fill in the car, and is never saved.';
  }
  return result.make
    ? 'This VIN only tells us the make. Enter the rest yourself.'
    : 'We don’t know this VIN. Enter the car yourself.';
}

export type VinFieldProps = {
  onDecoded: (result: Schemas['DecodedVin']) => void;
};

/** The text stays in this component, and so out of every form and draft. */
export function VinField({ onDecoded }: VinFieldProps): ReactElement {
  const [vin, setVin] = useState('');
  const [decodeVin, { data, error, isLoading, reset }] = useDecodeVinMutation();
  const submit = async (): Promise<void> => {
    const result = await decodeVin({ vin });
    if (result.data) {
      onDecoded(result.data);
    }
  };
  return (
    <TextField
      autoFocus
      isMonospaced
      label="VIN"
      placeholder="17 characters"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      value={vin}
      hint={describeResult(data)}
      error={error && getErrorMessage(error)}
      onChangeText={text => {
        setVin(text);
        reset();
      }}
      onSubmitEditing={() => void submit()}
      trailing={
        isLoading ? (
          <Spinner />
        ) : (
          <TextButton label="Fill in" onPress={() => void submit()} />
        )
      }
    />
  );
}
