const { files } = require('react-native-blob-util');

const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

/** What the device's providers hold, by their exact URI. */
const provided = new Map();
let copies = 0;

function copy({ uri, fileName }) {
  // Android reports an empty file as an error too.
  if (!provided.get(uri)?.length) {
    return { status: 'error', sourceUri: uri, copyError: 'No data was copied' };
  }
  const path = `/device/cache/copy ${++copies}/${fileName}`;
  files.set(path, provided.get(uri));
  return { status: 'success', sourceUri: uri, localUri: `file://${encodeURI(path)}` };
}

module.exports = {
  provided,
  errorCodes,
  types: { allFiles: '*/*', images: 'image/*' },
  isErrorWithCode: error => typeof error === 'object' && error !== null && 'code' in error,
  pick: jest.fn(async () => {
    throw Object.assign(new Error('user canceled'), { code: errorCodes.OPERATION_CANCELED });
  }),
  keepLocalCopy: jest.fn(async options => options.files.map(copy)),
};
