import { network, ok, renderApp, startFake } from '@testing';
import { openMenu, press } from '@testing/controls';
import { screen, within } from '@testing-library/react-native';

async function busyOffice() {
  const server = await startFake();
  const member = await server.addUser('member', 'Clerk');
  const fields = [{ key: 'name', label: 'Name', type: 'text', showInList: true }];
  const set = await ok(
    server.admin.post('/record-sets', { name: 'Customers', category: 'Contacts', fields }),
  );
  for (let number = 1; number <= 9; number++) {
    await ok(
      server.admin.post(`/record-sets/${set.id}/items`, { values: { name: `Customer ${number}` } }),
    );
  }
  await ok(member.post('/events', { type: 'vacation', start: '2099-08-03', end: '2099-08-07' }));
  await ok(member.post('/events', { title: 'Dentist', start: '2099-01-05', end: '2099-01-05' }));
  return { server, member };
}

const menuOrder = async user =>
  (await openMenu(user))
    .getAllByRole('button')
    .map(button => within(button).getByText(/./).props.children);

test('a member sees their clock, events and recent entries, and nothing of the administration', async () => {
  const { server, member } = await busyOffice();
  const { user } = await renderApp({ server, as: member });

  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
  expect(screen.getAllByText(/^Customer \d/)).toHaveLength(5);
  expect(screen.queryByText(/Licence|vacation request|Inbox/)).toBeNull();
  expect(network.requests.filter(({ line }) => line.includes('/dashboard'))).toHaveLength(1);
  expect(await menuOrder(user)).toEqual([
    'Dashboard',
    'Customers',
    'Files',
    'Calendar',
    'Time',
    'Settings',
    'Sign out',
  ]);
});

test('an administrator also sees requests, the Inbox and the licence, which warns at nine tenths', async () => {
  const { server } = await busyOffice();
  await server.setLicence({ itemLimit: 10 });
  const { user } = await renderApp({ server });

  expect(await screen.findByText('1 vacation request')).toBeOnTheScreen();
  for (const text of ['9 of 10', '2 of 5', 'All filed', /^Room for only 1 more entry/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await press(user, /^Licence/);
  expect(await screen.findByText('Open-source notices')).toBeOnTheScreen();
  await press(user, 'Back');
  expect(await menuOrder(user)).toEqual([
    'Dashboard',
    'Customers',
    'Files',
    'Calendar',
    'Time',
    'Users',
    'Record set designer',
    'Settings',
    'Sign out',
  ]);
});

test.each([
  ['administrator', 1],
  ['member', 0],
])(
  'a new store says that it has no record sets, and offers %s %d Create buttons',
  async (as, buttons) => {
    await renderApp({ as });
    expect(await screen.findByText('No record sets yet')).toBeOnTheScreen();
    expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: 'Create' })).toHaveLength(buttons);
  },
);

test("a member who follows an administrator's link gets the dashboard", async () => {
  await renderApp({ as: 'member', path: 'users' });
  expect(await screen.findByText('At a glance')).toBeOnTheScreen();
});

test('a failed load says so and can be retried', async () => {
  const server = await startFake();
  network.fail(500, /dashboard/);
  const { user } = await renderApp({ server });
  await screen.findByText('Could not load this');
  network.restore();
  await press(user, 'Retry');
  expect(await screen.findByText('At a glance')).toBeOnTheScreen();
});
