import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  persistReducer,
} from 'redux-persist';
import * as s from 'superstruct';

import type { KeyValueStorage } from '../platform/types';

export type SlicePersistence<Stored> = {
  /** Lists the stored properties, and validates them on load. */
  schema: s.Struct<Stored, object>;
  /** Raise it, and add a migration under the new number, when the stored shape changes. */
  version: number;
  migrations?: MigrationManifest;
};

/** Stores a slice under its own key. A value that fails validation gives way to the initial state. */
export function persistSlice<State, Stored extends object>(
  slice: { name: string; reducer: Reducer<State> },
  storage: KeyValueStorage,
  { schema, version, migrations = {} }: SlicePersistence<Stored>,
): Reducer<State> {
  const migrate = createMigrate(migrations);
  const reducer = persistReducer(
    {
      key: slice.name,
      storage,
      version,
      whitelist: Object.keys(schema.schema),
      // After its default timeout, redux-persist would overwrite the stored value with the initial state.
      timeout: 0,
      migrate: async (storedState, currentVersion) => {
        const state = await migrate(storedState, currentVersion);
        const [error, values] = s.validate(state, schema, {
          coerce: true,
          mask: true,
        });
        return state && !error
          ? { ...values, _persist: state._persist }
          : undefined;
      },
    },
    slice.reducer,
  );
  return reducer as unknown as Reducer<State>;
}
