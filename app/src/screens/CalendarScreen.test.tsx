import { screen, waitFor } from '@testing-library/react-native';
import { network, ok, renderApp, restartApp, startFake } from '@testing';
import CalendarEvents from 'react-native-calendar-events';
import { request, RESULTS } from 'react-native-permissions';

const DAY = 'calendar?date=2026-03-03';
const audit = { title: 'Audit', start: '2026-03-02T23:30:00Z', end: '2026-03-03T01:00:00Z' };
const button = name => screen.findByRole('button', { name });

async function withAudit() {
  const server = await startFake();
  const { id } = await ok(server.admin.post('/events', audit));
  return { server, id };
}

test('an appointment is added, edited and deleted', async () => {
  const { user, me } = await renderApp({ as: 'member', path: DAY });
  await screen.findByText('Nothing planned');
  await user.press(await button('New appointment'));
  await user.press(await button('Save'));
  await user.paste(await screen.findByLabelText(/Title.*required/), 'Dentist');
  await user.press(await button('Save'));

  await user.press(await button(/Dentist/));
  await user.press(await button('Edit'));
  await user.press(await screen.findByRole('switch', { name: 'All day' }));
  await user.press(await button('Save'));
  await screen.findByText('3 Mar 2026, All day');
  const { items } = await ok(me.get('/events?from=2026-03-03&to=2026-03-03'));
  expect(items).toMatchObject([{ title: 'Dentist', start: '2026-03-03', end: '2026-03-03' }]);

  await user.press(await button('Delete'));
  await screen.findByText('Delete “Dentist”?');
  await user.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
});

test("every view shows an event on its day in the store's zone", async () => {
  const { server } = await withAudit();
  const { user } = await renderApp({ server, path: DAY });
  await button('Tuesday, 3 March 2026, 1 event');
  await button('Monday, 2 March 2026');
  for (const name of ['Week', 'Day']) {
    await user.press(screen.getByRole('tab', { name }));
    expect(await screen.findByText('00:30 – 02:00')).toBeOnTheScreen();
  }
  await user.press(await button('Previous day'));
  expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
});

test('the calendar stays readable offline, and nothing can be added', async () => {
  const { server } = await withAudit();
  await renderApp({ server, path: DAY });
  await screen.findByText('Audit');
  network.fail('offline');
  await restartApp(DAY);
  expect(await screen.findByText('Audit')).toBeOnTheScreen();
  expect(await button('New appointment')).toBeDisabled();
});

test('an event is exported, and a refusal disables the export with a hint', async () => {
  const { server, id } = await withAudit();
  const { user } = await renderApp({ server, path: `events/${id}` });
  await user.press(await button('Export to calendar'));
  await screen.findByText('Exported.');
  expect(CalendarEvents.saveEvent).toHaveBeenLastCalledWith('Audit', {
    calendarId: '7',
    startDate: '2026-03-02T23:30:00.000Z',
    endDate: '2026-03-03T01:00:00.000Z',
  });

  request.mockResolvedValueOnce(RESULTS.BLOCKED);
  await user.press(await button('Export to calendar'));
  await screen.findByText(/Calendar access is turned off/);
  expect(await button('Export to calendar')).toBeDisabled();
});

test('a member requests vacation, and cannot decide it', async () => {
  const { user, me } = await renderApp({ as: 'member', path: 'vacation' });
  await user.press(await button('Request vacation'));
  await user.paste(await screen.findByLabelText('Note'), 'Moving house');
  await user.press(await button('Send request'));
  await screen.findByText('Pending');
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  expect((await ok(me.get('/vacations'))).items).toMatchObject([{ note: 'Moving house' }]);
});

test('a template becomes a published shift, which an approved vacation reopens', async () => {
  const { user, me } = await renderApp({ path: 'shifts?date=2026-03-11' });
  await user.press(await button('New template'));
  await user.paste(await screen.findByLabelText('Name'), 'Desk');
  await user.press(await button('Save'));
  await screen.findByText('No shifts this week');
  await user.press(await button('Generate week'));
  await user.press(await button('Publish'));
  await screen.findByText('Publish this week?');
  await user.press(screen.getAllByRole('button', { name: 'Publish' }).at(-1));
  await waitFor(() => expect(screen.queryAllByText('Draft').length).toBe(0));

  await ok(me.post('/events', { type: 'vacation', start: '2026-03-10', end: '2026-03-10' }));
  await restartApp('vacation');
  await user.press(await button('Approve'));
  await screen.findByText('This shift is open again:');
  expect(screen.getByText('Desk: 10 Mar 2026, 08:00 – 16:00')).toBeOnTheScreen();
});
