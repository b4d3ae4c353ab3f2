import { screen } from '@testing-library/react-native';
import { network, renderApp } from '@testing';
import { gone, press } from '@testing/controls';
import { startOffice } from '@testing/files';

async function search(role, text) {
  const { server } = await startOffice();
  const { user } = await renderApp({ server, as: role, path: 'search' });
  await screen.findByText('Find any page');
  const type = words => user.paste(screen.getByLabelText('Search names and text'), words);
  await type(text);
  return { user, type };
}

test('a hit shows its path with the match marked, blind to case and accents, and opens', async () => {
  const { user } = await search('member', ' MARZ ');
  expect((await screen.findAllByTestId('match'))[0]).toHaveTextContent('März');
  expect(screen.getByText(/^Notices · /)).toBeOnTheScreen();
  expect(screen.getByText('1 file')).toBeOnTheScreen();
  await press(user, /Rota März/);
  expect(await screen.findByRole('tab', { name: 'Details' })).toBeOnTheScreen();
});

test('a folder without the right gives no hit and no count', async () => {
  await search('member', 'bill');
  await screen.findByText('Nothing found');
  expect(screen.queryByText(/Bill|2 files/)).toBeNull();
});

test('a failed search drops the hits of the last one, and can be tried again', async () => {
  const { user, type } = await search('editor', 'bill');
  await screen.findByText('2 files');
  network.fail(500, /search=rota/);
  await type('rota');
  await screen.findByRole('button', { name: 'Retry' });
  await gone('2 files');
  network.restore();
  await press(user, 'Retry');
  expect(await screen.findByText('1 file')).toBeOnTheScreen();
});
