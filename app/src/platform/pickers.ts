import { Problem } from '@ecm/core/problems';
import type { UploadSource } from '@ecm/core/uploads';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { pathOf, removePath, scratchPath, uriOf } from './local-file';

export interface PickedFile {
  name?: string;
  /** Not every provider tells. */
  size?: number;
  /** Resolves to the URI of a copy that the app owns. Call it once. */
  open(): Promise<string>;
}

export interface PickOptions {
  single?: boolean;
  imagesOnly?: boolean;
}

function toPicked(
  { errorCode, assets = [] }: ImagePickerResponse,
  refused: 'camera_refused' | 'photos_refused',
): PickedFile[] {
  if (errorCode) {
    const codes = {
      permission: refused,
      camera_unavailable: 'camera_missing',
      others: 'file_unreadable',
    } as const;
    throw new Problem(codes[errorCode]);
  }
  return assets.flatMap(({ uri, fileName, fileSize }) =>
    uri ? [{ name: fileName, size: fileSize, open: async () => uri }] : [],
  );
}

async function takePhoto(): Promise<PickedFile[]> {
  // iOS would show a black picture. On Android the camera app holds the permission.
  const access = Platform.OS === 'ios' ? await request(PERMISSIONS.IOS.CAMERA) : RESULTS.GRANTED;
  if (access !== RESULTS.GRANTED) {
    throw new Problem(access === RESULTS.UNAVAILABLE ? 'camera_missing' : 'camera_refused');
  }
  return toPicked(await launchCamera({ mediaType: 'photo' }), 'camera_refused');
}

async function pickPhotos({ single }: PickOptions): Promise<PickedFile[]> {
  const response = await launchImageLibrary({ mediaType: 'photo', selectionLimit: single ? 1 : 0 });
  return toPicked(response, 'photos_refused');
}

/** The picker's URI goes back to it untouched: decoding a content URI makes it unreadable. */
async function copyDocument(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Problem('file_unreadable');
  }
  const copied = pathOf(copy.localUri);
  const path = scratchPath();
  await BlobUtil.fs.mv(copied, path);
  // Each copy comes in a new folder of its own.
  await removePath(copied.slice(0, copied.lastIndexOf('/')));
  return uriOf(path);
}

async function pickDocuments({ single, imagesOnly }: PickOptions): Promise<PickedFile[]> {
  const type = imagesOnly ? types.images : types.allFiles;
  const documents = await pick({ type, allowMultiSelection: !single }).catch(error =>
    isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED
      ? []
      : Promise.reject(new Problem('file_unreadable')),
  );
  return documents.map(({ uri, name, size }) => ({
    name: name ?? undefined,
    size: size ?? undefined,
    open: () => copyDocument(uri),
  }));
}

const PICKERS = { camera: takePhoto, library: pickPhotos, documents: pickDocuments };

/** Resolves to no files when the user cancels, and rejects with a `Problem`. */
export const pickFiles = (source: UploadSource, options: PickOptions = {}): Promise<PickedFile[]> =>
  PICKERS[source](options);

/** Where a refused permission can be given. A browser's file input needs none. */
export const openDeviceSettings = (): Promise<void> => Linking.openSettings();
