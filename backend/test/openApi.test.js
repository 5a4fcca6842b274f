import rootPackage from '../../package.json';
import { describeApi } from '../src/describeApi.js';
import { OPENAPI_DOCUMENT, OPERATIONS } from './support/openApi.js';

const findRoutes = (predicate) =>
  Object.keys(OPERATIONS).filter((route) => predicate(OPERATIONS[route], route));

test('openapi.json is up to date (`npm run openapi` regenerates it)', async () => {
  expect(OPENAPI_DOCUMENT).toEqual(await describeApi(rootPackage.version));
});

test('every route has a summary', () => {
  expect(findRoutes(({ summary }) => !summary)).toEqual([]);
});

test('every reply with a body has a schema (JSON ones are declared in domain/src/replies)', () => {
  const hasUndescribedBody = ({ responses }) =>
    Object.entries(responses).some(
      ([status, { content }]) => status.startsWith('2') && status !== '204' && !content,
    );
  expect(findRoutes(hasUndescribedBody)).toEqual([]);
});

test.each(rootPackage.workspaces)('%s has the version of the API', (workspace) => {
  expect(require(`../../${workspace}/package.json`).version).toBe(OPENAPI_DOCUMENT.info.version);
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
