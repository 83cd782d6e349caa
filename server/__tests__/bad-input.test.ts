import {
  array,
  boolean,
  constant,
  constantFrom,
  date,
  double,
  integer,
  oneof,
  record,
  sample,
  tuple,
  uuid,
} from 'fast-check';

import { awkwardText, awkwardValue } from '@test/awkward-values';
import { openBackend } from '@test/server/open-backend';
import {
  addressOf,
  operationsIn,
  routeExamples,
} from '@test/server/route-examples';

/** Requests for each field of each route. */
const RUNS = Math.ceil(Number(process.env.FUZZ_RUNS ?? 40) / 5);

const HEADERS = [
  ...['authorization', 'x-profile-id', 'x-device-id', 'x-idle-seconds'],
  ...['idempotency-key', 'content-type', 'content-encoding', 'accept-encoding'],
];

/** What HTTP lets a header carry. */
const headerText = awkwardText.map((text) =>
  Buffer.from(text)
    .toString('latin1')
    .replace(/[^\t -~\x80-\xff]/g, ''),
);

/** Values that the schema allows: on its bounds, awkward, or the IDs of other real things. */
function fitting(schema, ids) {
  const { type, format, minimum: min, maximum: max, maxLength = 300 } = schema;
  const choices = schema.anyOf ?? schema.oneOf;
  const within = (one) => fitting(one, ids);
  if (choices) return oneof(...choices.map(within));
  if (Array.isArray(type))
    return oneof(...type.map((one) => within({ type: one })));
  if (schema.enum) return constantFrom(...schema.enum);
  if (format === 'uuid')
    return oneof(
      uuid(),
      constantFrom(...ids),
      constantFrom(...ids).map((id) => id.toUpperCase()),
    );
  if (format === 'date')
    return date({
      min: new Date('0000-01-01'),
      max: new Date('9999-12-31'),
      noInvalidDate: true,
    }).map((day) => day.toISOString().slice(0, 10));
  const bounds = constantFrom(min ?? -1e308, max ?? 1e308);
  return {
    null: () => constant(null),
    boolean,
    integer: () => oneof(bounds, integer({ min, max })),
    number: () => oneof(bounds, double({ min, max, noNaN: true })),
    string: () => awkwardText.map((text) => text.slice(0, maxLength)),
    array: () => array(within(schema.items), { maxLength: schema.maxItems }),
    object: () =>
      record(
        Object.fromEntries(
          Object.entries(schema.properties).map(([name, one]) => [
            name,
            within(one),
          ]),
        ),
        { requiredKeys: schema.required ?? [] },
      ),
  }[type]();
}

/** Ways to change a good request: one field at a time, then the whole body, then a header. */
function changesTo({ parameters = [], requestBody }, ids) {
  const body = requestBody?.content['application/json'].schema;
  const any = (schema) => oneof(fitting(schema, ids), awkwardValue);
  const field = (part, name, schema) =>
    any(schema).map((value) =>
      part === 'path' ? { param: value } : { [part]: { [name]: value } },
    );
  return [
    ...parameters.map((one) => field(one.in, one.name, one.schema)),
    ...(body?.oneOf ?? (body ? [body] : [])).flatMap(({ properties }) =>
      Object.entries(properties).map(([name, schema]) =>
        field('body', name, schema),
      ),
    ),
    ...(body ? [any(body).map((wholeBody) => ({ wholeBody }))] : []),
    tuple(constantFrom(...HEADERS), headerText).map(([name, value]) => ({
      headers: { [name]: value },
    })),
  ];
}

const changed = (example, change) => ({
  ...example,
  ...change,
  headers: { ...example.headers, ...change.headers },
  body:
    'wholeBody' in change
      ? change.wholeBody
      : example.body && { ...example.body, ...change.body },
});

test('every documented route takes a good request, and gives no 5xx for one that is changed', async () => {
  let handled = 0;
  const backend = await openBackend({
    settings: { LOG_LEVEL: 'error' },
    beforeReady: (server) =>
      server.addHook('preHandler', async () => void handled++),
  });
  async function send(route, example) {
    const payload = JSON.stringify(example.body);
    const { statusCode, body } = await backend.server.inject({
      ...addressOf(route, example),
      payload,
      headers: {
        ...(payload && { 'content-type': 'application/json' }),
        ...example.headers,
      },
    });
    return { status: statusCode, text: body };
  }
  const examples = await routeExamples(backend.services, backend, send);
  const operations = operationsIn(
    (await backend.guest.get('/openapi.json')).body,
  );
  expect(Object.keys(examples).sort()).toEqual(
    operations.map(([route]) => route).sort(),
  );
  const ids = Object.values(backend.ids);
  for (const table of ['addresses', 'drugs', 'orders', 'prescriptions'])
    ids.push(
      (await backend.db.selectFrom(table).select('id').executeTakeFirst()).id,
    );

  const failures = [];
  const tally = { sent: 0, handled: 0 };
  let seed = 0;
  for (const [route, operation] of operations) {
    const changes = changesTo(operation, ids).flatMap((change) =>
      sample(change, { numRuns: RUNS, seed: seed++ }),
    );
    const handledEarlier = tally.handled;
    let example = await examples[route]();
    const good = await send(route, example);
    if (good.status >= 300) failures.push({ route, ...good });
    let spent = true;
    for (const change of changes) {
      if (spent) example = await examples[route]();
      handled = 0;
      const { status, text } = await send(route, changed(example, change));
      tally.sent += 1;
      tally.handled += handled;
      spent = (status < 300 && !route.startsWith('GET')) || status === 429;
      if (status >= 500 || (status >= 400 && !JSON.parse(text).detail))
        failures.push({ route, change, status, log: backend.log.at(-1) });
    }
    if (tally.handled === handledEarlier)
      failures.push({ route, text: 'No changed request reached the handler.' });
  }
  expect(failures).toEqual([]);
  expect(tally.handled / tally.sent).toBeGreaterThan(1 / 3);
});
