// npm runs `prepare` after every install, but only a package needs the build.
import { spawnSync } from 'node:child_process';

const packing = ['pack', 'publish'].includes(process.env.npm_command);
// npm's fetcher sets this while it installs the dependencies of a package that it has cloned.
const installingFromGit = Boolean(process.env._PACOTE_NO_PREPARE_);

if (packing || installingFromGit) {
  // The build reports on stderr, because scripts read the file's name from the output of `npm pack`.
  const { status } = spawnSync(
    `${packing ? 'node scripts/install-if-needed.mjs && ' : ''}npm run build`,
    {
      shell: true,
      stdio: ['ignore', process.stderr, process.stderr],
    },
  );
  process.exit(status ?? 1);
}
