import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  fill,
  launchSignedIn,
  openTab,
  press,
  screen,
  see,
  signIn,
  type,
} from '@test/app/drive-app';
import { seeSignInAgain, spoil } from '@test/app/fault-steps';
import { ROUTES, urlOf } from '@test/app/routes';
import { remoteBackend } from '@test/remote-backend';

const backend = remoteBackend();
const SECRET = /password|card number|expiration/i;

const FORMS = Object.entries(ROUTES)
  .filter(([file]) => /account\/|new-prescription/.test(file))
  .flatMap(([file, { submits = [] }]) =>
    submits.filter(({ fields }) => fields).map((form) => ({ file, ...form })),
  );
const NEW_ADDRESS = FORMS.find(({ request }) => request === 'POST /addresses');

const typedIn = async (label) =>
  (await screen.findAllByLabelText(label)).at(-1).props.value;

async function reopen({ file, reach }) {
  const url = await urlOf(file, backend);
  act(() => router.push(url));
  await reach?.();
}

/** Fills in a form as Dana, and sends it to a server that ends her sign-in. */
async function interrupt({ file, before, reach, fields, request, send }) {
  await before?.(backend);
  await launchSignedIn(backend, 'dana', await urlOf(file, backend));
  await reach?.();
  await fill(fields);
  await spoil(backend, request, { status: 401 });
  for (const name of send) await press(name);
  await seeSignInAgain();
  await backend.heal();
}

async function signOut() {
  await openTab('More');
  await press('Sign out');
  await see('No sign-in needed');
}

test.each(FORMS)(
  '$request: what was typed is back after signing in again, except secrets',
  async (form) => {
    await interrupt(form);
    await signIn('dana');
    await reopen(form);
    for (const [label, text] of Object.entries(form.fields))
      expect([label, await typedIn(label)]).toEqual([
        label,
        SECRET.test(label) ? '' : text,
      ]);
  },
);

test('another member never sees what was typed, and their sign-in erases it', async () => {
  await interrupt(NEW_ADDRESS);
  await signIn('noel');
  await reopen(NEW_ADDRESS);
  expect(await typedIn('City')).toBe('');

  await fill({ ...NEW_ADDRESS.fields, City: 'Toledo' });
  await spoil(backend, 'POST /addresses', { status: 401 });
  await press('Save address');
  await seeSignInAgain();
  await signIn('dana');
  await reopen(NEW_ADDRESS);
  expect(await typedIn('City')).toBe('');
});

test('signing out erases what was typed', async () => {
  await interrupt(NEW_ADDRESS);
  await signIn('dana');
  await signOut();
  await signIn('dana');
  await reopen(NEW_ADDRESS);
  expect(await typedIn('City')).toBe('');
});

test('a form that came back is blank once it is saved', async () => {
  await interrupt(NEW_ADDRESS);
  await signIn('dana');
  await reopen(NEW_ADDRESS);
  await press('Save address');
  await see(NEW_ADDRESS.shows);
  await press('Add an address');
  expect(await typedIn('City')).toBe('');

  act(() => router.back());
  await reopen(NEW_ADDRESS);
  expect(await typedIn('City')).toBe('');
});

test('an address that is edited and then changed back opens as it now stands', async () => {
  await launchSignedIn(backend, 'dana', '/account/addresses');
  const streets = ['12 Sample Street', '9 Oak Ave', '12 Sample Street'];
  for (const [index, street] of streets.entries()) {
    await press(`Edit ${street}`);
    expect(await typedIn('Street address')).toBe(street);
    if (index === streets.length - 1) break;
    await type('Street address', streets[index + 1]);
    await press('Save address');
  }
});
