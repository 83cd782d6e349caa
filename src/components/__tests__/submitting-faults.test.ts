import {
  fill,
  launchApp,
  launchSignedIn,
  press,
  screen,
  see,
  signIn,
  type,
  waitFor,
} from '@test/app/drive-app';
import {
  refreshingOnce,
  refusedWith,
  seeSignInAgain,
  SERVER_FAILED,
  spoil,
} from '@test/app/fault-steps';
import { pressPlaceOrder } from '@test/app/ordering-steps';
import {
  casesForThisPhone,
  isForGuests,
  ROUTES,
  urlOf,
} from '@test/app/routes';
import { remoteBackend } from '@test/remote-backend';

const backend = remoteBackend();
const UNREACHABLE = "We can't reach MailRx. Check your connection.";
const NEW_RX = ROUTES['(member)/new-prescription.tsx'].submits[0].fields;

const busyButton = () => screen.findByRole('button', { busy: true });
const notBusy = () =>
  waitFor(() =>
    expect(screen.queryAllByRole('button', { busy: true })).toHaveLength(0),
  );
const rowsIn = async (table) =>
  table ? (await backend.sql(`select 1 from "${table}"`)).length : 0;

test.each(casesForThisPhone('submits'))(
  '$file, $request: 401, 403, 429, 503, dropped, and slow with its reply lost',
  async ({ file, before, reach, request, fields, send, ...outcome }) => {
    const { waiting = busyButton, shows, adds } = outcome;
    const guest = isForGuests(file);
    await before?.(backend);
    const url = await urlOf(file, backend);
    const rows = await rowsIn(adds);
    let typed;

    async function open() {
      await backend.heal();
      await (guest
        ? launchApp(backend, url)
        : launchSignedIn(backend, 'dana', url));
      await reach?.();
      typed = typeof fields === 'function' ? await fields(backend) : fields;
      await fill(typed ?? {});
    }
    async function submit() {
      if (typeof send === 'function') await send();
      else for (const name of send) await press(name);
    }
    async function seeFailure(message) {
      await see(message);
      await notBusy();
      for (const [label, text] of Object.entries(typed ?? {}))
        expect(screen.getAllByLabelText(label).at(-1).props.value).toBe(text);
    }

    await open();
    await spoil(backend, request, { status: 401 });
    if (guest) {
      await submit();
      await seeFailure(refusedWith(401));
    } else {
      await refreshingOnce(backend, () => submit().then(seeSignInAgain));
      await open();
    }

    for (const status of [403, 429]) {
      await spoil(backend, request, { status });
      await submit();
      await seeFailure(refusedWith(status));
    }

    await spoil(backend, request, { status: 503 });
    await submit();
    await seeFailure(SERVER_FAILED);

    for (const drop of ['request', 'reply']) {
      await spoil(backend, request, { drop, delayMs: 300 });
      // Or a refresh in the background would show the result before Retry does.
      await backend.fail({ match: '.', drop: 'request' });
      await press('Retry');
      if (drop === 'reply') await waiting();
      await seeFailure(UNREACHABLE);
    }

    await spoil(backend, request, { status: 401, times: guest ? 0 : 1 });
    await press('Retry');
    await see(shows);
    expect(await rowsIn(adds)).toBe(adds ? rows + 1 : 0);
  },
);

test('a request that gets no reply gives up after 20 seconds', async () => {
  await spoil(backend, 'POST /prescription-requests', { delayMs: 60_000 });
  await launchSignedIn(backend, 'dana', '/new-prescription');
  await fill(NEW_RX);
  await press('Submit request');
  await busyButton();
  await screen.findByText(UNREACHABLE, {}, { timeout: 50_000 });
  await backend.heal();
  await press('Retry');
  await see('Request sent');
});

test('a New prescription form is still there after a 401 ends the sign-in', async () => {
  await launchSignedIn(backend, 'dana', '/new-prescription');
  await fill(NEW_RX);
  await spoil(backend, 'POST /prescription-requests', { status: 401 });
  await press('Submit request');
  await seeSignInAgain();
  await signIn('dana');
  await press('New prescription');
  await screen.findByDisplayValue(NEW_RX['Prescriber phone']);
});

test('Retry is taken back once the form or the cart has changed', async () => {
  await launchSignedIn(backend, 'dana', '/account/password');
  await backend.fail({ match: '^(PUT /account|POST /orders$)', status: 503 });
  await fill({ 'Current password': 'demo1234', 'New password': 'mistyped99' });
  await press('Save password');
  await see('Retry');
  await type('New password', 'brandnew99');
  expect(screen.queryByText('Retry')).toBeNull();

  await launchApp(backend, '/cart');
  await press(/^Add to cart, Lisinopril/);
  await press(/^Add to cart, Levothyroxine/);
  await pressPlaceOrder();
  await see('Retry');
  await press(/^Remove Lisinopril/);
  await press(/^Add to cart, Lisinopril/);
  expect(screen.queryByText('Retry')).toBeNull();
});

test('a 403 after a lost reply does not turn the retry into a second request', async () => {
  const request = 'POST /prescription-requests';
  await launchSignedIn(backend, 'dana', '/new-prescription');
  const rows = await rowsIn('newRxRequests');
  await fill(NEW_RX);
  await spoil(backend, request, { drop: 'reply', times: 1 }, { status: 403 });
  await press('Submit request');
  await press('Retry');
  await see(refusedWith(403));
  await backend.heal();
  await press('Submit request');
  await see('Request sent');
  expect(await rowsIn('newRxRequests')).toBe(rows + 1);
});
