import openapi from '../../../server/openapi.json';
import { TRUST_LIMITS } from '../limits';

const { ReviewCreation, ReportCreation } = openapi.components.schemas;

it.each([
  ['reviewText', ReviewCreation.properties.text],
  ['reportNote', ReportCreation.properties.note],
] as const)('limits %s as the server does', (name, schema) => {
  expect(schema).toMatchObject(TRUST_LIMITS[name]);
});
