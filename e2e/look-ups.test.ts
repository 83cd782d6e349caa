import { website } from '@test/browser/drive-browser';

const { open } = website();

async function openTool(name, options) {
  const app = await open('/', options);
  await app.signIn('dana');
  await app.press(name);
  return app;
}

test('Drug cost and coverage', async () => {
  const app = await openTool(/Drug cost and coverage/);
  await app.type('Brand or generic name', 'atorvastaten');
  await app.see('Lipitor');
  await app.checkScreen('drug-search');
  await app.press(/^\W*Atorvastatin/);
  await app.press('40 mg tablet', 'radio');
  await app.see('Mail saves $10.00.');
  await app.checkScreen('drug-cost');
});

test('Find a pharmacy, by location and by ZIP', async () => {
  const app = await openTool(/Find a pharmacy/, {
    permissions: ['geolocation'],
    geolocation: { latitude: 39.967, longitude: -83.01 },
  });
  await app.see('within 25 miles of you');
  await app.checkScreen('pharmacies');
  await app.type('ZIP code', '59301');
  await app.press('Search');
  await app.see('No in-network pharmacies found');
  await app.goOffline();
  await app.see('Finding a pharmacy needs a connection');
  await app.checkScreen('pharmacies-none-offline');
});

test('Identify a pill', async () => {
  const app = await openTool(/Identify a pill/);
  await app.type('Imprint', 'demo20');
  await app.see('Omeprazole');
  await app.checkScreen('pill-identifier');
  await app.press('Shape: any');
  await app.checkDialog('pill-shapes', 'Shape');
  await app.press('Capsule', 'radio');
  await app.see('1 possible match');
});
