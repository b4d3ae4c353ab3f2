import { addRecordSet } from '@ecm/server/testing';
import { screen, waitFor, within } from '@testing-library/react-native';
import { network, renderApp, startFake } from '@testing';

const numbers = () =>
  screen.queryAllByRole('row').map(row => within(row).getByText(/^R-/).props.children);
const expectFirst = number => waitFor(() => expect(numbers()[0]).toBe(number));

async function openList(count, as = 'member') {
  const server = await startFake();
  const set = await addRecordSet(server.admin);
  await set.fill(count, index => ({
    number: `R-${index}`,
    amount: 100 - index,
    status: index === 7 ? 'Disputed' : 'Paid',
    note: index === 3 ? 'Größe' : '',
  }));
  return { set, ...(await renderApp({ server, as, path: set.path })) };
}

test('pages, sorts, filters and searches, each from the first page', async () => {
  const { user } = await openList(60);
  await expectFirst('R-60');
  expect(screen.getByText('60 entries')).toBeOnTheScreen();
  expect(screen.getByText('€40.00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add entry' })).toBeNull();

  await user.press(screen.getByRole('button', { name: 'Next page' }));
  await expectFirst('R-10');
  await user.press(screen.getByRole('button', { name: 'Sort by Amount' }));
  await expectFirst('R-60');
  await user.press(screen.getByRole('button', { name: 'Amount, sorted ascending' }));
  await expectFirst('R-1');

  await user.press(screen.getByRole('combobox', { name: /^Status/ }));
  await user.press(await screen.findByRole('radio', { name: 'Disputed' }));
  await waitFor(() => expect(numbers()).toEqual(['R-7']));

  await user.paste(screen.getByLabelText('Search entries'), 'GROSSE');
  await user.press(await screen.findByRole('button', { name: 'Show all entries' }));
  await user.paste(screen.getByLabelText('Search entries'), 'grosse');
  await waitFor(() => expect(numbers()).toEqual(['R-3']));
});

test('a list that fails to load offers Retry and never looks empty or unsearched', async () => {
  const { user } = await openList(2);
  await expectFirst('R-2');
  network.fail(500, /items/);
  await user.paste(screen.getByLabelText('Search entries'), 'R-1');
  const retry = await screen.findByRole('button', { name: 'Retry' });
  expect(numbers()).toEqual([]);
  expect(screen.queryByText('Nothing found')).toBeNull();

  network.restore();
  await user.press(retry);
  await waitFor(() => expect(numbers()).toEqual(['R-1']));
});

test('a deleted entry leaves the list, which then says how to add one', async () => {
  const { user } = await openList(1, 'editor');
  await user.press(await screen.findByText('R-1'));
  await user.press(await screen.findByRole('button', { name: 'Delete' }));
  await screen.findByText('Delete this entry?');
  await user.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  expect(await screen.findByText('Add the first one with the + button.')).toBeOnTheScreen();
});

test("an entry that is opened again shows a colleague's change", async () => {
  const { user, server, set } = await openList(1);
  await user.press(await screen.findByText('R-1'));
  await screen.findByText('Last changed');
  await user.press(screen.getByRole('button', { name: 'Back' }));
  const [{ id }] = (await set.list()).items;
  await server.admin.patch(`/items/${id}`, { values: { note: 'Paid in cash' }, version: 1 });

  await user.press(await screen.findByRole('row', { name: /^R-1/ }));
  expect(await screen.findByText('Paid in cash')).toBeOnTheScreen();
});
