import { addRecordSet, INVOICE_FIELDS, uploaded } from '@ecm/server/testing';
import { chooseLanguage, errorText } from '@i18n';
import { act, screen } from '@testing-library/react-native';
import { ok, PASSWORD, renderApp, startFake } from '@testing';

const button = name => screen.findByRole('button', { name });

async function openForm(values = {}, prepare = async (_server, _set) => {}) {
  const server = await startFake();
  const set = await addRecordSet(server.admin);
  const { id } = await set.add({ number: 'R-1', ...values });
  await prepare(server, set);
  const app = await renderApp({ server, as: 'editor', path: `entries/${id}/edit` });
  await screen.findByLabelText(/^Invoice number/);
  const type = (label, text) => app.user.paste(screen.getByLabelText(label), text);
  const save = async (name = 'Save') => app.user.press(await button(name));
  return { ...app, id, type, save, stored: () => ok(server.admin.get(`/items/${id}`)) };
}

test('a German amount and date are shown as understood before saving, and formatted after', async () => {
  const { type, save, stored } = await openForm();
  await act(() => chooseLanguage('de'));
  await type('Amount', '1.234');
  await type('Date', '1.2.26');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1.234,00');
  expect(screen.getByLabelText('Date')).toHaveDisplayValue('01.02.2026');
  await save('Speichern');
  expect(await screen.findAllByText(/^1\.234,00\s€$/)).not.toHaveLength(0);
  expect((await stored()).values).toMatchObject({ amount: '1234.00', date: '2026-02-01' });
});

test('three decimals give an inline error', async () => {
  const { type, save } = await openForm();
  await type('Amount', '1.575');
  await save();
  expect(
    await screen.findByLabelText('Amount, An amount has at most 2 decimals.'),
  ).toBeOnTheScreen();
});

test("a conflict keeps the typed text, and the colleague's amount survives the second save", async () => {
  const { server, id, type, save, stored } = await openForm({ amount: '1.00' });
  await type('Note', 'Called twice');
  await ok(server.admin.patch(`/items/${id}`, { values: { amount: '5.00' }, version: 1 }));
  await save();

  expect(await screen.findByText(/^Admin changed this entry in the meantime/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Called twice');
  expect(screen.getByText('Saved in the meantime: €5.00')).toBeOnTheScreen();
  await save();
  await button('Edit');
  expect((await stored()).values).toEqual({ number: 'R-1', amount: '5.00', note: 'Called twice' });
});

test('an expired session keeps the typed text', async () => {
  const { me, user, type, save, stored } = await openForm();
  await type('Note', 'Called twice');
  await ok(me.delete('/sessions/current'));
  await save();
  await user.paste(await screen.findByLabelText('Password'), PASSWORD);
  await user.press(await button('Sign in'));

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Called twice');
  await save();
  await button('Edit');
  expect((await stored()).values.note).toBe('Called twice');
});

test('an entry that someone deleted meanwhile keeps the typed text on screen', async () => {
  const { server, id, type, save } = await openForm();
  await type('Note', 'Called twice');
  await ok(server.admin.delete(`/items/${id}`));
  await save();
  expect(await screen.findByText('This no longer exists.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Called twice');
});

test('a removed option is marked retired, and its entry can still be saved', async () => {
  const fields = INVOICE_FIELDS.map(field => ({ ...field, options: ['Open', 'Paid'] }));
  const { type, save, stored } = await openForm({ status: 'Disputed' }, (server, set) =>
    ok(server.admin.patch(set.path, { fields })),
  );
  expect(screen.getByRole('combobox', { name: 'Status: Disputed (retired)' })).toBeOnTheScreen();
  await type('Note', 'Settled soon');
  await save();
  await button('Edit');
  expect((await stored()).values).toMatchObject({ status: 'Disputed', note: 'Settled soon' });
});

test('a stored file is attached', async () => {
  let file;
  const { user, save, stored } = await openForm({}, async server => {
    file = await uploaded(server.admin, 'inbox', 'bill.txt');
  });
  await user.press(await button('Choose a file'));
  await user.press(await button(/Stored file/));
  await user.press(await button(/^Inbox/));
  await user.press(await screen.findByText('bill.txt'));
  await button('Remove bill.txt');
  await save();
  await button('Edit');
  expect((await stored()).values.document).toBe(file.id);
});

test('a link to the form shows a member the access message, and no form', async () => {
  const server = await startFake();
  const { id } = await (await addRecordSet(server.admin)).add({ number: 'R-1' });
  await renderApp({ server, as: 'member', path: `entries/${id}/edit` });
  expect(await screen.findByText(errorText({ code: 'forbidden' }))).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
