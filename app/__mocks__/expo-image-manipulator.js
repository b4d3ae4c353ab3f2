const { files } = require('react-native-blob-util');

let saved = 0;

/** Works on real pixels: upright first, bounded without enlarging, and transparency turns black. */
function manipulate(uri, { maxWidth, maxHeight }) {
  let degrees = 0;
  const context = {
    release: () => undefined,
    rotate(by) {
      degrees += by;
      return context;
    },
    async renderAsync() {
      const sharp = require('sharp');
      const loaded = await sharp(files.get(decodeURI(uri.replace('file://', ''))))
        .autoOrient()
        .resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true })
        .tiff({ compression: 'none' })
        .toBuffer();
      return {
        release: () => undefined,
        async saveAsync({ format }) {
          const path = `/device/cache/ImageManipulator/${++saved}.${format}`;
          files.set(path, await sharp(loaded).rotate(degrees).toFormat(format).toBuffer());
          return { uri: `file://${path}` };
        },
      };
    },
  };
  return context;
}

module.exports = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
  ImageManipulator: { manipulate: jest.fn(manipulate) },
};
