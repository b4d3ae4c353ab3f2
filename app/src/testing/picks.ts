import { pick, provided } from '@react-native-documents/picker';
import { screen } from '@testing-library/react-native';
import { files } from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import sharp from 'sharp';

let taken = 0;

/** A picture of one colour. Chain `.jpeg()` or `.png()`, and `.toBuffer()`. */
export const picture = (width: number, height: number, background = '#808080') =>
  sharp({ create: { width, height, channels: 4, background } });

function toAsset(name: string, bytes: Buffer) {
  const path = `/device/cache/picked ${++taken}`;
  files.set(path, bytes);
  return {
    uri: `file://${encodeURI(path)}`,
    fileName: name,
    fileSize: bytes.length,
    type: 'image/jpg',
  };
}

/** What the camera returns the next time that it opens. */
export const nextPhoto = (bytes: Buffer) =>
  launchCamera.mockResolvedValueOnce({ assets: [toAsset('rn_image_picker_lib_temp.jpg', bytes)] });

export const nextLibraryPick = (photos: Record<string, Buffer>) =>
  launchImageLibrary.mockResolvedValueOnce({
    assets: Object.entries(photos).map(([name, bytes]) => toAsset(name, bytes)),
  });

/** What the document picker returns next, under content URIs that work only undecoded. */
export const nextDocumentPick = (documents: Record<string, Buffer | string>) =>
  pick.mockResolvedValueOnce(
    Object.entries(documents).map(([name, content]) => {
      const uri = `content://provider.example/document/${encodeURIComponent(`raw:/Download/${name}`)}`;
      provided.set(uri, Buffer.from(content));
      return { uri, name, size: Buffer.byteLength(content), type: null };
    }),
  );

/** The paths of all files that the app holds on the device. */
export const deviceFiles = (): string[] => [...files.keys()];

/** The files of a folder on the fake, with their bytes. */
export async function storedIn({ admin }, folderId = 'inbox') {
  const { items } = (await admin.get(`/folders/${folderId}/files`)).body;
  return Promise.all(
    items.map(async file => ({
      ...file,
      bytes: (await admin.get(`/files/${file.id}/content`)).bytes,
    })),
  );
}

/** Presses the first button of that name, once it can be pressed. */
export async function press(user, name: string | RegExp) {
  const [button] = await screen.findAllByRole('button', { name, disabled: false });
  await user.press(button);
}
