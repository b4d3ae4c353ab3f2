import { screen } from '@testing-library/react-native';
import { renderApp, startFake } from '@testing';

test('6. Time report', async () => {
  const server = await startFake({ now: '2026-03-02T08:00:00+01:00' });
  const { user } = await renderApp({ server, path: 'time' });
  await user.press(await screen.findByRole('button', { name: 'Clock in' }));
  const clockOut = await screen.findByRole('button', { name: 'Clock out' });
  server.clock.set('2026-03-02T12:30:00+01:00');
  await user.press(clockOut);

  await screen.findByText('Not clocked in');
  // The running total, and the day's one entry.
  expect(screen.getAllByText('4 h 30 min')).toHaveLength(2);

  await user.press(screen.getByRole('button', { name: /Monthly report/ }));
  await screen.findByRole('heading', { name: '2 Mar 2026' });
  // The month, the day and the entry.
  expect(screen.getAllByText('4 h 30 min')).toHaveLength(3);
});
