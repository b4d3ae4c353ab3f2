import { screen } from '@testing-library/react-native';
import { ok, renderApp } from '@testing';

test('7. Single clock-in', async () => {
  const { user, me } = await renderApp({ as: 'member', path: 'time' });
  const clockIn = await screen.findByRole('button', { name: 'Clock in' });
  await ok(me.post('/time/clock-in'));

  await user.press(clockIn);

  expect(await screen.findByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
  expect(screen.getByText('You are already clocked in.')).toBeOnTheScreen();
  expect((await ok(me.get('/time-entries'))).total).toBe(1);
});
