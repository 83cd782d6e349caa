import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { brotliCompressSync } from 'node:zlib';

import { afterThisTest } from '@test/clean-up';
import { emptyDatabaseUrl } from '@test/server/database';
import { tempFolder } from '@test/server/files';
import { mailrx, MAILRX } from '@test/server/mailrx';
import { openBackend } from '@test/server/open-backend';

async function startServer(settings = {}) {
  const child = spawn(process.execPath, [MAILRX, 'serve', '--port', '0'], {
    env: {
      DATABASE_URL: await emptyDatabaseUrl(),
      LOG_LEVEL: 'silent',
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  afterThisTest(() => {
    child.kill('SIGKILL');
    return exited;
  });
  const [output] = await once(child.stdout, 'data');
  return { child, exited, url: /https?:\S+/.exec(String(output))[0] };
}

test.each([
  [{ PORT: 'eighty' }, 'Setting PORT'],
  [{ CARD_KEY: 'short' }, 'Setting CARD_KEY: must be 64 hexadecimal digits'],
  [{ TLS_CERT_FILE: 'cert.pem' }, 'Setting TLS_KEY_FILE'],
  [{ SMTP_URL: 'smtp://127.0.0.1' }, 'Setting MAIL_FROM'],
  [{ HOST: '192.0.2.1' }, 'Serving on 192.0.2.1 needs TLS'],
])(
  'serve refuses %j before it opens the database',
  async (settings, message) => {
    const DATABASE_URL = join(tempFolder(), 'no-such-folder', 'mailrx.db');
    expect(await mailrx({ ...settings, DATABASE_URL }, 'serve')).toEqual({
      code: 1,
      stdout: '',
      stderr: expect.stringContaining(message),
    });
  },
);

test('serve speaks TLS with the given certificate', async () => {
  const folder = tempFolder();
  execFileSync(
    'openssl',
    'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=mailrx -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out cert.pem'.split(
      ' ',
    ),
    { cwd: folder, stdio: 'pipe' },
  );
  const TLS_CERT_FILE = join(folder, 'cert.pem');
  const { url } = await startServer({
    TLS_CERT_FILE,
    TLS_KEY_FILE: join(folder, 'key.pem'),
  });

  const [reply] = await once(
    https.get(`${url}/api/health`, {
      ca: readFileSync(TLS_CERT_FILE),
      agent: false,
    }),
    'response',
  );
  expect(JSON.parse(await text(reply))).toEqual({ status: 'ok', demo: false });
  expect(reply.headers).toMatchObject({
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
    'cache-control': expect.stringContaining('no-store'),
  });
});

test('pages carry security headers, and assets are compressed and cacheable', async () => {
  const webRoot = join(tempFolder(), 'web');
  const asset = `entry-${'0f'.repeat(16)}.js`;
  const compressed = brotliCompressSync('start();');
  mkdirSync(webRoot);
  writeFileSync(join(webRoot, 'index.html'), '<!doctype html>');
  writeFileSync(join(webRoot, asset), 'start();');
  writeFileSync(join(webRoot, `${asset}.br`), compressed);
  const { server } = await openBackend({ seed: false, webRoot });

  const page = await server.inject('/history');
  expect(page.body).toBe('<!doctype html>');
  expect(page.headers).toMatchObject({
    'cache-control': 'no-cache',
    'content-security-policy': expect.stringContaining(
      "frame-ancestors 'none'",
    ),
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
  });
  const script = await server.inject({
    url: `/${asset}`,
    headers: { 'accept-encoding': 'gzip, br' },
  });
  expect(script.rawPayload.equals(compressed)).toBe(true);
  expect(script.headers).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

test('SIGTERM finishes the request in hand, then exits', async () => {
  const { child, exited, url } = await startServer();
  const request = http.request(`${url}/api/auth/login`, {
    method: 'POST',
    agent: false,
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(request, 'continue');

  child.kill('SIGTERM');
  const isServing = () =>
    fetch(`${url}/api/health`).then(
      (reply) => reply.ok,
      () => false,
    );
  while (await isServing()) await pause(20);
  request.end(JSON.stringify({ username: 'nobody', password: 'wrong' }));

  const [reply] = await once(request, 'response');
  expect(JSON.parse(await text(reply))).toMatchObject({ status: 401 });
  expect(await exited).toEqual([0, null]);
});
