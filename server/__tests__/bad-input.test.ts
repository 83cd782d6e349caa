import { array, constantFrom, sample } from 'fast-check';

import { openRouteWorld } from '@test/server/route-world';

const JUNK = [
  null,
  true,
  -1,
  0.5,
  2 ** 53,
  '',
  'a\u0000b',
  '\ud800',
  "%' OR 1=1",
  '9'.repeat(5000),
  '0000-00-00',
  [],
  {},
];
const text = (value) =>
  encodeURIComponent(Buffer.from(String(value)).toString());

/** Values that fit the schema, or lie on its bounds, mixed with junk. */
function candidates(schema = {}, ids) {
  const { minimum, maximum, maxLength = 1 } = schema;
  if (schema.enum) return [...schema.enum, null];
  if (schema.format === 'uuid') return [...ids, ''];
  return [...JUNK, minimum, maximum, 'a'.repeat(maxLength), '9999-12-31'];
}

test('generated requests to every documented route give no 5xx', async () => {
  const world = await openRouteWorld();
  const { owner, operator, guest } = world.callers;
  const ids = [world.fill, world.order, world.card, world.address, world.drug];
  const { paths } = (await guest.get('/openapi.json')).body;
  let seed = 0;
  const pick = (schema) =>
    sample(array(constantFrom(...candidates(schema, ids)), { minLength: 1 }), {
      seed: seed++,
      numRuns: 1,
    })[0][0];
  const failures = [];
  for (const [pattern, operations] of Object.entries(paths))
    for (const [method, { parameters = [], requestBody }] of Object.entries(
      operations,
    ))
      for (let round = 0; round < 12; round++) {
        // Signing out would turn the member's other requests into 401s.
        const client = pattern.endsWith('/logout')
          ? guest
          : pattern.includes('/operator/')
            ? operator
            : owner;
        const path = pattern
          .replace(/^\/api/, '')
          .replace(/{\w+}/, () =>
            text(pick(round % 2 ? { format: 'uuid' } : {})),
          );
        const query = parameters
          .filter((one, at) => one.in === 'query' && (at + round) % 3 === 0)
          .map(({ name, schema }) => `${name}=${text(pick(schema))}`);
        const fields =
          requestBody?.content['application/json'].schema.properties;
        const body =
          fields &&
          Object.fromEntries(
            Object.entries(fields).map(([name, schema]) => [
              name,
              pick(schema),
            ]),
          );
        const { status } = await client[method](
          `${path}?${query.join('&')}`,
          body,
        );
        if (status >= 500) failures.push({ method, path, query, body, status });
      }
  expect(Object.keys(paths).length).toBeGreaterThan(40);
  expect(failures).toEqual([]);
});

test.each([
  ['oversized', JSON.stringify({ username: 'a'.repeat(5_000_000) }), 413],
  ['deeply nested', '['.repeat(10_000) + ']'.repeat(10_000), 400],
])('a body that is %s is refused', async (_name, body, status) => {
  const { callers } = await openRouteWorld();
  const reply = await callers.guest.post('/auth/login', body, {
    'content-type': 'application/json',
  });
  expect(reply.status).toBe(status);
});
