import { addRecordSet } from '@ecm/server/testing';
import { screen } from '@testing-library/react-native';
import { ok, renderApp, startFake } from '@testing';

test('Item limit: the entry after the 10,000th is refused with the licence message', async () => {
  const server = await startFake();
  const set = await addRecordSet(server.admin);
  // The browser's check stores the 10,000 entries one by one.
  await server.context.database.write(trx =>
    trx.updateTable('store').set({ itemCount: 9_999 }).execute(),
  );
  await set.add({ number: 'R-10000' });
  const { user } = await renderApp({ server, as: 'editor', path: set.path });

  await user.press(await screen.findByRole('button', { name: 'Add entry' }));
  await user.paste(await screen.findByLabelText(/^Invoice number/), 'R-10001');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(
    await screen.findByText('Item limit reached (10,000). Request an extended licence.'),
  ).toBeOnTheScreen();
  expect((await ok(server.admin.get('/store'))).itemCount).toBe(10_000);
  expect((await set.list()).total).toBe(1);
});
