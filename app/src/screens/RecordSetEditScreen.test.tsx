import { addRecordSet } from '@ecm/server/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { ok, renderApp, startFake } from '@testing';

const button = name => screen.findByRole('button', { name });
const setsOf = async client => (await ok(client.get('/record-sets'))).items;

async function chooseType(user, index, type) {
  await user.press(screen.getAllByRole('combobox', { name: /^Type/ })[index]);
  await user.press(await screen.findByRole('radio', { name: type }));
}

async function openDesign(entries) {
  const server = await startFake();
  const set = await addRecordSet(server.admin);
  await set.fill(entries);
  const { user } = await renderApp({ server, path: 'designer' });
  await user.press(await screen.findByText(/^6 fields/));
  await screen.findByLabelText('Category');
  return { server, user };
}

test('the employees template makes a set that only administrators see', async () => {
  const { server, user } = await renderApp({ path: 'designer' });
  const editor = await server.addUser('editor');
  await user.press(await button('Create'));
  await user.press(await button('Start from a template'));
  await user.press(await button(/Employees/));
  await screen.findByDisplayValue('Monthly salary');
  await user.press(await button('Save'));

  expect(await screen.findByText('11 fields · 0 entries')).toBeOnTheScreen();
  expect(await setsOf(editor)).toEqual([]);
});

test('a blank set takes a name, fields, their order and options', async () => {
  const { server, user } = await renderApp({ path: 'designer' });
  await user.press(await button('Create'));
  await user.paste(await screen.findByLabelText('Name'), 'Keys');
  await user.paste(screen.getByLabelText('Field name'), 'Holder');
  await user.press(await button('Add field'));
  await user.paste(screen.getAllByLabelText('Field name')[1], 'Door');
  await chooseType(user, 1, 'Select');
  await user.press(await button('Move Door up'));
  await user.press(await button('Save'));
  await user.paste(
    await screen.findByLabelText('Options, Give at least one option.'),
    'Front\n\n Back \n',
  );
  await user.press(await button('Save'));

  await screen.findByText('2 fields · 0 entries');
  expect((await setsOf(server.admin))[0].fields).toMatchObject([
    { key: 'door', type: 'select', options: ['Front', 'Back'] },
    { key: 'holder', type: 'text' },
  ]);
});

test('a set with entries keeps its types, asks before a field goes, and cannot be deleted', async () => {
  const { server, user } = await openDesign(1);
  expect(await button('Delete record set')).toBeDisabled();
  await chooseType(user, 0, 'Number');
  await user.press(await button('Save'));
  expect(await screen.findByText(/so its type cannot change/)).toBeOnTheScreen();

  await chooseType(user, 0, 'Text');
  await user.press(await button('Remove Amount'));
  await user.press(await button('Remove'));
  await waitFor(() => expect(screen.queryByDisplayValue('Amount')).toBeNull());
  await user.press(await button('Save'));
  await screen.findByText('5 fields · 1 entry');
  const [{ fields }] = await setsOf(server.admin);
  expect(fields.map(field => field.key)).toEqual(['number', 'status', 'date', 'note', 'document']);
});

test('an empty set is deleted', async () => {
  const { server, user } = await openDesign(0);
  await user.paste(screen.getByLabelText('Category'), 'Unsaved');
  await user.press(await button('Delete record set'));
  await user.press(await button('Delete'));
  await button('Create');
  expect(await setsOf(server.admin)).toEqual([]);
});

test('a stale design takes in the other change, keeps what was typed and can be saved', async () => {
  const { server, user } = await openDesign(1);
  await user.paste(screen.getByLabelText('Category'), 'Accounts');
  await user.paste(screen.getByDisplayValue('Amount'), 'Total');
  const [{ id, fields }] = await setsOf(server.admin);
  const theirs = { name: 'Bills', fields: [...fields, { label: 'Payer', type: 'text' }] };
  await ok(server.admin.patch(`/record-sets/${id}`, theirs));

  await user.press(await button('Save'));
  await screen.findByText(/Someone changed this record set/);
  await screen.findByDisplayValue('Payer');
  await user.press(await button('Save'));
  await screen.findByText('7 fields · 1 entry');
  const [saved] = await setsOf(server.admin);
  expect(saved).toMatchObject({ name: 'Bills', category: 'Accounts' });
  expect(saved.fields[1]).toMatchObject({ key: 'amount', label: 'Total' });
});
