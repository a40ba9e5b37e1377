import type { components, operations } from './schema';

/** The server's models by name, such as `Schemas['ListingCard']`. */
export type Schemas = components['schemas'];

/** The query parameters of an operation, such as `QueryOf<'listListings'>`. */
export type QueryOf<Name extends keyof operations> = NonNullable<
  operations[Name]['parameters']['query']
>;
