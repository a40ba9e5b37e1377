import openapi from '../../../server/openapi.json';
import { LIMITS, MAX_MESSAGE_LENGTH } from '../limits';

const {
  placeQuery,
  searchQuery,
  minYear,
  reviewText,
  reportNote,
  ...listingLimits
} = LIMITS;
const { ReviewCreation, ReportCreation } = openapi.components.schemas;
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

it.each([
  ['/geocode', 'q', placeQuery],
  ['/listings', 'q', searchQuery],
  ['/listings', 'minYear', minYear],
] as const)(
  'limits the %s parameter %s as the server does',
  (path, name, limits) => {
    const parameters: { name: string; schema: object }[] =
      openapi.paths[path].get.parameters;
    const parameter = parameters.find(candidate => candidate.name === name);

    expect(flattenSchema(parameter?.schema)).toMatchObject(limits);
  },
);

it('limits a message as the server does', () => {
  const { text } = openapi.components.schemas.MessageCreation.properties;

  expect(flattenSchema(text)).toMatchObject({ maxLength: MAX_MESSAGE_LENGTH });
});

it.each([
  ['a review', ReviewCreation.properties.text, reviewText],
  ['the note of a report', ReportCreation.properties.note, reportNote],
])('limits %s as the server does', (_subject, schema, limits) => {
  expect(schema).toMatchObject(limits);
});
