import { addRecordSet } from '@ecm/server/testing';
import { screen } from '@testing-library/react-native';
import { renderApp, startFake } from '@testing';

test('Required field: a blank one shows an inline error and nothing is stored', async () => {
  const server = await startFake();
  const set = await addRecordSet(server.admin);
  const { user } = await renderApp({ server, as: 'editor', path: set.path });

  await user.press(await screen.findByRole('button', { name: 'Add entry' }));
  await user.paste(await screen.findByLabelText('Amount'), '19.99');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByLabelText('Invoice number *, This is required.')).toBeOnTheScreen();
  expect((await set.list()).total).toBe(0);
});
