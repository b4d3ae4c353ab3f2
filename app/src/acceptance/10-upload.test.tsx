import { screen } from '@testing-library/react-native';
import { renderApp } from '@testing';
import { nextLibraryPick, picture, press, storedIn } from '@testing/picks';
import sharp from 'sharp';

test('Upload: a 12 MP photo is stored in the Inbox with a long edge of 2,000 px', async () => {
  const { server, user } = await renderApp({ as: 'member', path: 'files/inbox' });
  nextLibraryPick({ 'IMG_1.jpg': await picture(4032, 3024).jpeg().toBuffer() });
  await press(user, 'Upload');
  await press(user, /Choose photos/);

  await screen.findByText('1 file uploaded');
  expect(await screen.findByText('IMG_1.jpg')).toBeOnTheScreen();
  const [{ bytes }] = await storedIn(server);
  expect(await sharp(bytes).metadata()).toMatchObject({
    format: 'jpeg',
    width: 2000,
    height: 1500,
  });
});
