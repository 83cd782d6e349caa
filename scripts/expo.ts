import { spawnSync } from 'node:child_process';

/** Runs the Expo command without letting it call out to Expo's servers. Throws if it fails. */
export function runExpo(
  args: string[],
  env: Record<string, string> = {},
): void {
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...args],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...env,
      },
    },
  );
  if (status !== 0) throw new Error(`expo ${args.join(' ')} failed.`);
}
