import { addRecordSet, uploaded } from '@ecm/server/testing';
import { screen } from '@testing-library/react-native';
import { ok, renderApp, startFake } from '@testing';

const button = name => screen.findByRole('button', { name });

async function openLinks(roleId, isLinked) {
  const server = await startFake();
  const me = await server.addUser(roleId);
  const file = await uploaded(me, 'inbox', 'bill.txt');
  const { id } = await (
    await addRecordSet(server.admin)
  ).add({ number: 'R-1' }, isLinked ? [file.id] : []);
  const { user } = await renderApp({ server, as: me, path: `file/${file.id}` });
  await user.press(await screen.findByRole('tab', { name: 'Details' }));
  return { user, file, fileIds: async () => (await ok(me.get(`/items/${id}`))).fileIds };
}

test('a file is linked to an entry and unlinked again', async () => {
  const { user, file, fileIds } = await openLinks('editor', false);
  await user.press(await button('Link to an entry'));
  await user.press(await button(/R-1/));
  const unlink = await button('Unlink from R-1');
  expect(await fileIds()).toEqual([file.id]);

  await user.press(unlink);
  await screen.findByText('Not linked to an entry.');
  expect(await fileIds()).toEqual([]);
});

test('a member opens a linked entry, and can change no link', async () => {
  const { user } = await openLinks('member', true);
  const row = await button(/R-1/);
  expect(screen.queryByRole('button', { name: /link/i })).toBeNull();
  await user.press(row);
  expect(await screen.findByText('bill.txt')).toBeOnTheScreen();
});
