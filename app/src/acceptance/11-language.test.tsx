import { i18n } from '@i18n/instance';
import { renderApp, restartApp } from '@testing';
import { openMenu, press } from '@testing/controls';
import { act, screen } from '@testing-library/react-native';

async function expectGermanMenu(user) {
  const menu = await openMenu(user, { button: 'Menü öffnen', menu: 'Menü' });
  for (const name of [
    'Dateien',
    'Kalender',
    'Arbeitszeit',
    'Benutzer',
    'Einstellungen',
    'Abmelden',
  ]) {
    expect(menu.getByRole('button', { name })).toBeOnTheScreen();
  }
}

test('Language', async () => {
  const { user } = await renderApp({ path: 'settings' });
  await press(user, /^Language/);
  await press(user, 'Deutsch');

  expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  await expectGermanMenu(user);

  await act(() => i18n.changeLanguage('en'));
  await expectGermanMenu(await restartApp());
});
