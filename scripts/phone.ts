// Starts the demo backend and Expo's development server. Arguments go to `expo start`.
import { execFileSync, spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

/** This computer's private address on the network that it shares with the phone. */
function localNetworkAddress(): string {
  const found = Object.entries(networkInterfaces())
    .filter(([name]) => !/^(docker|br-|veth|vmnet|vbox|utun|tun)/.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ address }) =>
      /^(10|192\.168|172\.(1[6-9]|2\d|3[01]))\./.test(address),
    );
  if (!found)
    throw new Error(
      'This computer is on no private network. Set PHONE_HOST to an address of it that the phone can reach.',
    );
  return found.address;
}

function startDemo(host: string): Promise<string> {
  const port = process.env.PORT || '8080';
  const demo = spawn(
    process.execPath,
    ['dist/mailrx.mjs', 'demo', '--host', host, '--port', port],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  process.once('exit', () => demo.kill());
  demo.stdout.pipe(process.stdout);
  return new Promise((resolve, reject) => {
    demo.once('exit', () => reject(new Error('The demo did not start.')));
    demo.stdout.on('data', (output: Buffer) => {
      const address = /http:\/\/\S+/.exec(output.toString())?.[0];
      if (address) resolve(address);
    });
  });
}

async function main(): Promise<void> {
  const host = process.env.PHONE_HOST || localNetworkAddress();
  execFileSync(process.execPath, [
    require.resolve('tsx/cli'),
    'scripts/build.ts',
    '--server-only',
  ]);
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', ...process.argv.slice(2)],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: await startDemo(host),
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => expo.kill(signal));
  expo.once('exit', (code) => process.exit(code ?? 0));
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
