import { fork } from 'node:child_process';

/**
 * The real server in a process of its own, started afresh with the demo household before each test of the file.
 * It has `url`, `today` and the demo members' `ids`, and these methods, which all return promises:
 *
 * - `fail({ match, status?, delayMs?, drop?, times? })` spoils requests whose `METHOD /path` matches the pattern.
 *   `drop` is `request` or `reply`; a dropped or delayed reply has already had its effect. `heal()` ends all faults.
 * - `import(kind, rowsOrText)`, `sql(statement)`, `advance(ms)`, `api('post', path, body, headers)`
 * - `requests()`, `mail()`, `log()`
 * - `restart(options)` starts again with other options of `openBackend`.
 */
export function remoteBackend(options = {}) {
  const waiting = new Map();
  let child;
  let nextId = 0;
  const ask =
    (command) =>
    (...args) =>
      new Promise((resolve, reject) => {
        waiting.set(++nextId, { resolve, reject });
        child.send({ id: nextId, command, args });
      });

  const backend = Object.fromEntries(
    [
      'fail',
      'heal',
      'import',
      'sql',
      'advance',
      'api',
      'requests',
      'mail',
      'log',
    ].map((command) => [command, ask(command)]),
  );
  backend.restart = async (more) =>
    void Object.assign(backend, await ask('start')({ ...options, ...more }));

  beforeAll(() => {
    child = fork('dist/test/test-server.mjs', { execArgv: [] });
    child.on('message', ({ id, result, error }) => {
      const { resolve, reject } = waiting.get(id);
      // Copied, so that its arrays and objects belong to the test's own realm.
      if (error) reject(new Error(error));
      else
        resolve(
          result === undefined ? undefined : JSON.parse(JSON.stringify(result)),
        );
    });
  });
  beforeEach(() => backend.restart());
  afterAll(async () => {
    const exited = new Promise((resolve) => child.once('exit', resolve));
    child.disconnect();
    await exited;
  });
  return backend;
}
