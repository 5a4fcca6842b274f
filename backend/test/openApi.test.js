import { describeApi } from '../src/describeApi.js';
import { OPENAPI_DOCUMENT, OPERATIONS } from './support/openApi.js';

const findRoutes = (predicate) =>
  Object.keys(OPERATIONS).filter((route) => predicate(OPERATIONS[route], route));

test('openapi.json is up to date (`npm run openapi` regenerates it)', async () => {
  expect(OPENAPI_DOCUMENT).toEqual(await describeApi());
});

test('every route has a summary', () => {
  expect(findRoutes(({ summary }) => !summary)).toEqual([]);
});

test('every path parameter is validated as an id or an enum', () => {
  const hasUnvalidatedParameter = ({ parameters }, route) =>
    [...route.matchAll(/{(\w+)}/g)].some(([, name]) => {
      const schema = parameters.find((parameter) => parameter.name === name)?.schema;
      return schema?.format !== 'uuid' && !schema?.enum;
    });
  expect(findRoutes(hasUnvalidatedParameter)).toEqual([]);
});

test('the photo upload is a multipart form with a file and a purpose', () => {
  const { schema } = OPERATIONS['POST /photos'].requestBody.content['multipart/form-data'];
  expect(schema.required).toEqual(['file', 'purpose']);
});
