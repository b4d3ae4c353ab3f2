import { chooseLanguage } from '@i18n';
import { ok, renderApp, startFake } from '@testing';
import { gone, pick, press } from '@testing/controls';
import { screen } from '@testing-library/react-native';

const roles = async server => (await ok(server.admin.get('/roles'))).items;

test('a new role reads every set but the one whose own line says otherwise', async () => {
  const server = await startFake();
  const contracts = await ok(server.admin.post('/record-sets', { name: 'Contracts' }));
  await ok(server.admin.post('/record-sets', { name: 'Customers' }));
  const { user } = await renderApp({ server, path: 'roles' });

  await press(user, 'New role');
  await user.paste(await screen.findByLabelText('Name'), 'Intern');
  await user.press(screen.getByRole('switch', { name: 'Manages files' }));
  await pick(user, 'Every record set', 'Read');
  await pick(user, 'Contracts', 'No access');
  await press(user, 'Save');
  await screen.findByRole('button', { name: /^Intern/ });

  const role = (await roles(server)).find(({ name }) => name === 'Intern');
  expect(role.managesFiles).toBe(true);
  const intern = await server.addUser(role.id);
  expect((await ok(intern.get('/record-sets'))).items.map(set => set.name)).toEqual(['Customers']);
  expect((await intern.get(`/record-sets/${contracts.id}`)).status).toBe(403);
});

test('the last administrator keeps the right, and a role in use stays', async () => {
  const { user } = await renderApp({ path: 'role/administrator' });
  await user.press(await screen.findByRole('switch', { name: 'Administers' }));
  await press(user, 'Save');
  expect(
    await screen.findByText('At least one active administrator must remain.'),
  ).toBeOnTheScreen();

  await press(user, 'Delete role');
  await press(user, 'Delete');
  expect(await screen.findByText(/still have this role/)).toBeOnTheScreen();
});

test('deleting a role asks nothing about its unsaved changes', async () => {
  const { user, server } = await renderApp({ path: 'role/editor' });
  await user.paste(await screen.findByLabelText('Name'), 'Changed');
  await press(user, 'Delete role');
  await press(user, 'Delete');
  await gone('Edit role');
  expect(await roles(server)).toHaveLength(2);
});

test('saving a built-in role in German leaves its name translatable', async () => {
  await chooseLanguage('de');
  const { user, server } = await renderApp({ path: 'role/member' });
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Mitglied');
  await user.press(screen.getByRole('switch', { name: 'Verwaltet Dateien' }));
  await press(user, 'Speichern');
  await gone('Rolle bearbeiten');
  expect(await roles(server)).toContainEqual(
    expect.objectContaining({ name: 'Member', managesFiles: true }),
  );
});

test('saving a role does not reopen a set that was closed to it meanwhile', async () => {
  const { user, server } = await renderApp({ path: 'role/member' });
  await screen.findByLabelText('Name');
  await pick(user, 'Every record set', 'Read and write');
  const access = [{ roleId: 'member', canRead: false, canWrite: false }];
  const staff = await ok(server.admin.post('/record-sets', { name: 'Staff', access }));
  await press(user, 'Save');
  await gone('Edit role');
  expect((await roles(server)).find(({ id }) => id === 'member').permissions).toEqual([
    { recordSetId: staff.id, canRead: false, canWrite: false },
    { recordSetId: '*', canRead: true, canWrite: true },
  ]);
});
