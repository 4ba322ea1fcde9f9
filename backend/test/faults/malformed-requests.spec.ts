import { buildSyncRequest, createId } from '@daybyday/core';
import { afterAll, describe, expect, it } from 'vitest';
import { startAccountsServer } from '../support/accounts-server.ts';
import { createEmail, PASSWORD } from '../support/test-accounts.ts';
import { createSharedTrip } from '../support/test-members.ts';
import { buildJsonMutations, MALFORMED_TEXTS, samplePairs } from './support/mutations.ts';
import { buildItemEdit } from './support/packing-edits.ts';

type Values = Record<string, unknown>;

interface Route {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  parameters: { name: string; in: string }[];
  requestBody?: { content: Record<string, { schema: { properties: Values } }> };
}

const MALFORMED_URL_VALUES = [
  ...MALFORMED_TEXTS.map((text) => new URLSearchParams({ '': text }).toString().slice(1)),
  '%',
  '%ED%A0%80',
];
const ID_PART = `--B\r\nContent-Disposition: form-data; name="id"\r\n\r\n${createId()}\r\n`;
const FILE_PART = '--B\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nA\r\n';

const server = await startAccountsServer();
afterAll(server.stopServer);
const { owner, tripId, createInvite } = await createSharedTrip(server);

/** A valid value for each parameter and required field, so that only the mutated one is invalid. */
const VALID_VALUES: Values = {
  ...buildSyncRequest([buildItemEdit(tripId, 'Hat')], new Date().toISOString()),
  id: tripId,
  memberId: (await createInvite()).memberId,
  mediaId: createId(),
  linkId: createId(),
  kind: 'invite',
  variant: 'full',
  since: 'cursor',
  sinceVersion: 0,
  mode: 'signUp',
  email: createEmail(),
  password: PASSWORD,
  displayName: 'Kim',
  code: 'ABCDE-FGHJK',
  identityToken: 'token',
  authorizationCode: 'code',
  nonce: 'nonce',
  refreshToken: 'token',
  role: 'viewer',
  text: 'Hello',
  attachmentIds: [],
  reason: 'other',
  q: 'Lisbon',
  lat: 38.7,
  lng: -9.1,
  category: 'city',
  date: '2027-06-03',
};

const { paths } = (await server.http.get('/api-json')).body;
const routes = Object.entries<Record<string, object>>(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(
    ([method, operation]) => ({ ...operation, method, path }) as Route,
  ),
);

function listRoutesWithBody(contentType: string) {
  return routes.filter(({ requestBody }) => requestBody?.content[contentType]);
}

function buildBody({ requestBody }: Route) {
  const fieldNames = Object.keys(requestBody?.content['application/json']?.schema.properties ?? {});
  return Object.fromEntries(fieldNames.map((name) => [name, VALID_VALUES[name]]));
}

function startRequest({ method, path, parameters }: Route, encodedValues: Values = {}) {
  const values = { ...VALID_VALUES, ...encodedValues };
  const query = parameters
    .filter((parameter) => parameter.in === 'query')
    .map(({ name }) => `${name}=${values[name]}`);
  const filledPath = path.replace(/{(\w+)}/g, (_match, name) => String(values[name]));
  return owner.http[method](`${filledPath}?${query.join('&')}`);
}

describe.each(routes.filter(({ parameters }) => parameters.length > 0))(
  '$method $path',
  (route) => {
    it('gives no 5xx for a malformed parameter', async () => {
      for (const { target, value } of samplePairs(route.parameters, MALFORMED_URL_VALUES)) {
        const { status } = await startRequest(route, { [target.name]: value }).send(
          buildBody(route),
        );

        expect.soft(status, `${target.name} = ${value.slice(0, 40)}`).toBeLessThan(500);
      }
    });
  },
);

describe.each(listRoutesWithBody('application/json'))('$method $path', (route) => {
  it('gives no 5xx for a malformed field', async () => {
    for (const { description, json } of buildJsonMutations(() => buildBody(route))) {
      const { status } = await startRequest(route).type('json').send(json);

      expect.soft(status, description).toBeLessThan(500);
    }
  });

  it.each([
    ['no body', 400, {}, undefined],
    ['truncated JSON', 400, {}, '{"a":'],
    ['a form', 400, { 'Content-Type': 'application/x-www-form-urlencoded' }, 'a=1'],
    ['corrupt gzip', 400, { 'Content-Encoding': 'gzip' }, '{"a":1}'],
    ['an unknown charset', 415, { 'Content-Type': 'application/json; charset=x' }, '{}'],
  ])('refuses %s with %i', async (_name, expectedStatus, headers, body) => {
    const response = await startRequest(route).type('json').set(headers).send(body);

    expect(response.body.statusCode).toBe(expectedStatus);
  });
});

describe.each(listRoutesWithBody('multipart/form-data'))('$method $path', (route) => {
  it.each([
    ['no boundary', '', `${ID_PART}${FILE_PART}--B--`],
    ['a malformed boundary', '; boundary="B', `${ID_PART}${FILE_PART}--B--`],
    ['another boundary', '; boundary=C', `${ID_PART}${FILE_PART}--B--`],
    ['a truncated file', '; boundary=B', `${ID_PART}${FILE_PART}`],
    ['a malformed header', '; boundary=B', '--B\r\n\0\r\n\r\nA\r\n--B--'],
    ['no file', '; boundary=B', `${ID_PART}--B--`],
    ['no id', '; boundary=B', `${FILE_PART}--B--`],
    ['two files', '; boundary=B', `${ID_PART}${FILE_PART}${FILE_PART}--B--`],
    ['two ids', '; boundary=B', `${ID_PART}${ID_PART}${FILE_PART}--B--`],
  ])('refuses a form with %s', async (_name, typeParameters, body) => {
    const response = await startRequest(route)
      .set('Content-Type', `multipart/form-data${typeParameters}`)
      .send(body);

    expect(response.body).toMatchObject({ statusCode: 400, errorCode: 'invalid_request' });
  });
});
