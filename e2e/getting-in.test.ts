import { website } from '@test/browser/drive-browser';

const { open } = website();

test('Welcome, Sign In, Register and More', async () => {
  const app = await open();
  await app.see('Quick refill');
  await app.checkScreen('welcome');
  await app.press('Register');
  await app.press('Continue');
  await app.see('Enter the date of birth.');
  await app.checkScreen('register');
  await app.press('Back');
  await app.press('Sign in');
  await app.checkScreen('sign-in');
  await app.press('Back');
  await app.signIn('dana');
  await app.openTab('More');
  await app.checkScreen('more');

  await app.page.reload();
  await app.press('Sign out');
  await app.see('Quick refill');
  await app.page.waitForFunction(
    () =>
      localStorage.length === 1 && !sessionStorage.getItem('mailrx.cache-key'),
  );
});
