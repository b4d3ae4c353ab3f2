import { uriOfBlob } from './blobs.web';
import type * as phone from './pickers';

export const toPicked = (file: File): phone.PickedFile => ({
  name: file.name,
  size: file.size,
  open: async () => uriOfBlob(file),
});

export const pickFiles: typeof phone.pickFiles = (source, { single, imagesOnly } = {}) =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    input.multiple = !single && source !== 'camera';
    input.accept = source !== 'documents' || imagesOnly ? 'image/*,.heic,.heif' : '';
    if (source === 'camera') {
      input.setAttribute('capture', 'environment');
    }
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? [], toPicked));
      input.remove();
    };
    // Safari reports nothing from an input that is not in the page.
    document.body.append(input);
    input.click();
  });

export const openDeviceSettings: typeof phone.openDeviceSettings = async () => undefined;
