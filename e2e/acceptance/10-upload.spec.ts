import sharp from 'sharp';
import { signIn } from '../support/sign-in';
import { expect, test } from '../support/test';
import { button, choose, file, inbox } from '../uploads/steps';

test('Upload: a 12 MP photo is stored in the Inbox with a long edge of 2,000 px @both', async ({
  page,
  server,
}) => {
  const photo = await sharp({
    create: { width: 4032, height: 3024, channels: 3, background: 'teal' },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await signIn(page, server, await server.addUser('member'));
  await page.goto('/files/inbox');
  await button(page, 'Upload').click();
  await choose(page, /Choose photos/, [file('IMG_1.jpg', photo)]);

  await expect(button(page, /1 file uploaded/)).toBeVisible();
  await expect(page.getByText('IMG_1.jpg')).toBeVisible();
  const [{ id }] = await inbox(server);
  const { bytes } = await server.admin.get(`/files/${id}/content`);
  expect(await sharp(bytes).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1500,
    height: 2000,
  });
});
