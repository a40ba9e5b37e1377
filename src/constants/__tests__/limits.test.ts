import openapi from '../../../server/openapi.json';
import { LIMITS } from '../limits';

const { placeQuery, ...listingLimits } = LIMITS;
const properties: Record<string, object> =
  openapi.components.schemas.ListingCreation.properties;

/** A nullable field has its limits on its first alternative, or beside the alternatives. */
function flattenSchema(schema: { anyOf?: object[] } = {}) {
  return { ...schema, ...schema.anyOf?.[0] };
}

it.each(Object.entries(listingLimits))(
  'limits %s as the server does',
  (name, limits) => {
    expect(flattenSchema(properties[name])).toMatchObject(limits);
  },
);

it('limits a place query as the server does', () => {
  const [parameter] = openapi.paths['/geocode'].get.parameters;

  expect(parameter?.schema).toMatchObject(placeQuery);
});
