import { see, setConnected, settle } from './drive-app';

export const SERVER_FAILED = 'Something went wrong on our side.';
export const refusedWith = (status) => `The server answered ${status}.`;

/** Replaces the faults in force with these, in order, for requests whose method and path match `request`. */
export async function spoil(backend, request, ...faults) {
  await Promise.all([
    backend.heal(),
    ...faults.map((fault) =>
      backend.fail({ match: `^${request}(\\?|$)`, ...fault }),
    ),
  ]);
}

/** Takes the network away while `steps` run. On its return the app repeats every load. */
export async function whileDisconnected(steps) {
  setConnected(false);
  await settle(50);
  await steps();
  setConnected(true);
}

export const timesSent = async (backend, request) =>
  (await backend.requests()).filter((line) => line.startsWith(request)).length;

/** Runs steps that meet a 401, and checks that the app renewed its tokens once. */
export async function refreshingOnce(backend, steps) {
  const before = await timesSent(backend, 'POST /auth/refresh');
  await steps();
  expect(await timesSent(backend, 'POST /auth/refresh')).toBe(before + 1);
}

export const seeSignInAgain = () =>
  see('Your sign-in has ended. Please sign in again.');
