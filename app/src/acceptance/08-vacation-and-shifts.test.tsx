import { screen } from '@testing-library/react-native';
import { ok, renderApp, restartApp, startFake } from '@testing';

test('8. Vacation and shifts', async () => {
  const server = await startFake();
  const clerk = await server.addUser('member', 'Clerk');
  await ok(clerk.post('/events', { type: 'vacation', start: '2026-03-09', end: '2026-03-09' }));
  const times = { startTime: '08:00', endTime: '16:00', staffPerWeekday: [2, 2, 0, 0, 0, 0, 0] };
  await ok(server.admin.post('/shift-templates', { name: 'Desk', ...times }));

  const { user } = await renderApp({ server, path: 'vacation' });
  await user.press(await screen.findByRole('button', { name: 'Approve' }));
  await screen.findByText('Approved');
  await restartApp('shifts?date=2026-03-09');
  await screen.findByText('No shifts this week');
  await user.press(screen.getByRole('button', { name: 'Generate week' }));

  expect(await screen.findAllByText('Desk')).toHaveLength(4);
  expect(screen.getAllByText(/· Clerk/)).toHaveLength(1);
  const monday = await ok(server.admin.get('/events?from=2026-03-09&to=2026-03-09&type=shift'));
  expect(monday.items.flatMap(shift => shift.assigneeNames)).toEqual(['Admin']);
});
