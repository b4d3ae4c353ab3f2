import { ok, renderApp } from '@testing';
import { gone, press } from '@testing/controls';
import { screen } from '@testing-library/react-native';

test("an administrator changes the store's time zone and currency", async () => {
  const { user, server } = await renderApp({ path: 'settings' });
  await press(user, /^Data store/);
  await user.press(await screen.findByRole('combobox', { name: 'Time zone: Europe/Berlin' }));
  await user.paste(await screen.findByLabelText('Search'), ' ZÜRICH');
  await user.press(await screen.findByRole('radio', { name: 'Europe/Zurich' }));

  await user.paste(screen.getByLabelText('Currency'), 'francs');
  await press(user, 'Save');
  await user.paste(await screen.findByLabelText(/^Currency, Choose a currency code/), ' chf');
  await gone('Some fields need attention.');
  await press(user, 'Save');

  expect(await screen.findByText(/Europe\/Zurich · CHF/)).toBeOnTheScreen();
  expect(await ok(server.admin.get('/store'))).toMatchObject({
    timeZone: 'Europe/Zurich',
    currency: 'CHF',
  });
});

test("a member changes their own name, but is not offered the store's settings", async () => {
  const { user, me } = await renderApp({ as: 'member', path: 'settings' });
  await press(user, /^Your name/);
  await user.clear(await screen.findByLabelText('Name'));
  await press(user, 'Save');
  await user.paste(await screen.findByLabelText('Name, This is required.'), '  New  Name ');
  await press(user, 'Save');

  expect(await screen.findByRole('button', { name: /^Your name.*New Name/ })).toBeOnTheScreen();
  expect((await ok(me.get('/me'))).displayName).toBe('New Name');
  expect(screen.queryByText('Data store')).toBeNull();
});
