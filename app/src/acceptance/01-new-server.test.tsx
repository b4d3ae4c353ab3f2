import { screen } from '@testing-library/react-native';
import { launchApp, network, restartApp, startFake } from '@testing';

test('New server: saving a profile with an http:// address is refused with "https required"', async () => {
  await startFake();
  const user = await launchApp();
  await user.press(screen.getByRole('button', { name: 'Add server' }));
  await user.paste(await screen.findByLabelText(/^Address/), 'http://office.example');
  await user.paste(screen.getByLabelText(/^Label/), 'Office');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('https required')).toBeOnTheScreen();
  expect(network.requests).toEqual([]);
  await restartApp();
  expect(screen.getByText('No servers yet')).toBeOnTheScreen();
});
