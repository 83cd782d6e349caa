import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { afterThisTest } from '@test/clean-up';
import { move, order, rowsOf } from '@test/server/ordering';
import { twoServers } from '@test/server/two-servers';
import { until } from '@test/server/until';

test('processes share sign-ins and limits', async () => {
  const { post } = await twoServers();
  const { body: first } = await post(0, '/auth/login', {
    username: 'dana',
    password: 'demo1234',
  });
  const { body: second } = await post(1, '/auth/refresh', first);
  expect(
    (await post(0, '/auth/logout', {}, { token: second.accessToken })).status,
  ).toBe(200);
  expect((await post(1, '/auth/refresh', second)).status).toBe(401);

  const guesses = await Promise.all(
    Array.from({ length: 16 }, (_, n) =>
      post(n, '/auth/login', { username: 'sam', password: `guess${n}` }),
    ),
  );
  expect(guesses.map(({ status }) => status).sort()).toEqual([
    ...Array(10).fill(401),
    ...Array(6).fill(429),
  ]);
});

test('processes share the push outbox, and send each message once', async () => {
  const received = [];
  const gateway = createServer(async (request, reply) => {
    const { token, data } = await json(request);
    received.push(`${data.id} ${token}`);
    reply.writeHead(200, { connection: 'close' }).end();
  }).listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  afterThisTest(() => gateway.close());
  const { backend } = await twoServers({
    PUSH_GATEWAY_URL: `http://127.0.0.1:${gateway.address().port}`,
  });
  const dana = await backend.signIn('dana');
  for (let phone = 0; phone < 20; phone++)
    await dana.put(
      '/push/token',
      { token: `token-${phone}`, platform: 'ios' },
      { 'x-device-id': `phone-${phone}` },
    );
  const placed = await order(backend, dana, '1234567');
  for (let round = 0; round < 10; round++) {
    await move(backend, placed, 'on_hold', { reason: 'A question.' });
    await move(backend, placed, 'received');
  }

  await until(
    async () => (await rowsOf(backend, 'pushDeliveries')).length === 0,
  );
  expect([received.length, new Set(received).size]).toEqual([400, 400]);
});
