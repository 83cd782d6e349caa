import {
  device,
  launchApp,
  openTab,
  press,
  screen,
  see,
  signIn,
  waitFor,
} from '@test/app/drive-app';
import { remoteBackend } from '@test/remote-backend';

const backend = remoteBackend();

const savedCards = () =>
  [...device.storage.keys()].filter((key) => key.includes('id-card'));
const allSaved = () =>
  waitFor(() => {
    for (const person of ['dana', 'sam', 'ruth', 'leo'])
      expect(savedCards().join()).toContain(backend.ids[person]);
  });

test('acceptance check 9: a plan with showIdCard false has no ID card tile', async () => {
  await launchApp(backend);
  await signIn('noel');
  await see('Find a pharmacy');
  expect(screen.queryAllByText(/ID card/i)).toEqual([]);
  await openTab('More');
  await see('Plan information');
  expect(screen.queryAllByText(/ID card/i)).toEqual([]);
  await launchApp(backend, '/id-card');
  await see('This plan has no card in MailRx');
});

test('the card is readable offline without ever having been opened', async () => {
  await launchApp(backend);
  await signIn('dana');
  await allSaved();
  device.connected = false;
  await launchApp(backend);
  await press(/ID card/);
  for (const text of [
    'DEMO1001',
    'DEMO-FAMILY',
    '999999',
    'DEMO',
    'Demo Family Plan',
  ])
    await see(text);
  await see(/^Offline\. Last updated/);
  await press(/^Call \(800\) 555-0100/);
  await waitFor(() => expect(device.openedUrls).toEqual(['tel:8005550100']));
});

test('the saved copies are deleted when the plan turns the card off', async () => {
  await launchApp(backend);
  await signIn('dana');
  await allSaved();
  await backend.import('plans', [
    { group_number: 'DEMO-FAMILY', show_id_card: 'false' },
  ]);
  await launchApp(backend, '/id-card');
  await see('This plan has no card in MailRx');
  await waitFor(() => expect(savedCards()).toEqual([]));
});
