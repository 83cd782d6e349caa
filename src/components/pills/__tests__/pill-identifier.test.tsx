import {
  launchApp,
  notSee,
  press,
  see,
  setConnected,
  signIn,
  type,
} from '@test/app/drive-app';
import { remoteBackend } from '@test/remote-backend';

const backend = remoteBackend();

test('an imprint and a color narrow to one possible match', async () => {
  await launchApp(backend);
  await signIn('dana');
  await press(/Identify a pill/);
  await type('Imprint', '20 demo');
  await see(/Omeprazole/);
  await press('Color: any');
  await press('Red', 'radio');
  await see('1 possible match');
  await see('Lisinopril · 20 mg');
  await see('Drawing, not a photo');
  await notSee(/Omeprazole/);

  await type('Imprint', 'zz 9');
  await see('No matching pill');
  setConnected(false);
  await see("You're offline. Identifying a pill needs a connection.");
});
