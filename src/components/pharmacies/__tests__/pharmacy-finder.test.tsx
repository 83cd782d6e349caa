import {
  device,
  launchApp,
  notSee,
  press,
  screen,
  see,
  setConnected,
  signIn,
  type,
  waitFor,
} from '@test/app/drive-app';
import { phoneLocation } from '@test/app/look-up-modules';
import { remoteBackend } from '@test/remote-backend';
import { Platform } from 'react-native';

const backend = remoteBackend();

async function openFinder() {
  await launchApp(backend);
  await signIn('dana');
  await press(/Find a pharmacy/);
}

async function searchZip(zip) {
  await type('ZIP code', zip);
  await press('Search');
}

test('acceptance check 8: with location denied, a ZIP lists in-network pharmacies by distance', async () => {
  await openFinder();
  await see(/isn't allowed to use your location/);
  await searchZip('02108-1234');
  await see(/4 in-network pharmacies within 25 miles of 02108/);
  const miles = screen
    .getAllByText(/^[\d.]+ mi$/)
    .map((tag) => parseFloat(tag.props.children));
  expect(miles).toHaveLength(4);
  expect(miles).toEqual([...miles].sort((a, b) => a - b));
  await notSee(/Outside Network/);
  // This build has no Android map key.
  expect(screen.queryAllByTestId('marker')).toHaveLength(
    Platform.OS === 'ios' ? 4 : 0,
  );
  await press(/Call .*Example Drug/);
  await waitFor(() => expect(device.openedUrls).toEqual(['tel:5555550101']));

  await searchZip('00000');
  await see(/We don't know ZIP code 00000/);
  await notSee(/Example Drug/);
  await searchZip('59301');
  await see('No in-network pharmacies found');
  setConnected(false);
  await see("You're offline. Finding a pharmacy needs a connection.");
  expect(screen.getByRole('button', { name: 'Search' })).toBeDisabled();
});

test('uses the location, and widens to 50 miles', async () => {
  Object.assign(phoneLocation, {
    permitted: true,
    coords: { latitude: 42.9, longitude: -71.06 },
  });
  await openFinder();
  await see(/4 in-network pharmacies within 50 miles of you/);
});

test('with no fix it asks for a ZIP, and a failed search can be retried', async () => {
  phoneLocation.permitted = true;
  await backend.fail({
    match: 'POST /pharmacies/search',
    status: 503,
    times: 1,
  });
  await openFinder();
  await see(/We couldn't get your location/);
  await searchZip('43215');
  await press('Retry');
  await see(/1\. Sample Corner Pharmacy/);
});
