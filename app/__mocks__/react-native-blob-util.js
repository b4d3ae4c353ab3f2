const WRAPPED = 'ReactNativeBlobUtil-file://';

/** The device's files, by plain path. As on a phone, nothing decodes a path or strips a scheme. */
const files = new Map();
const folders = new Set();

const isBelow = (root, path) => path === root || path.startsWith(`${root}/`);
const allPaths = () => [...files.keys(), ...folders];

function read(path) {
  if (!files.has(path)) {
    throw Object.assign(new Error(`No such file '${path}'`), { code: 'ENOENT' });
  }
  return files.get(path);
}

const fs = {
  dirs: { DocumentDir: '/device/My Documents', CacheDir: '/device/cache' },
  exists: async path => allPaths().some(each => isBelow(path, each)),
  async mkdir(path) {
    if (await fs.exists(path)) {
      throw Object.assign(new Error(`Folder '${path}' already exists`), { code: 'EEXIST' });
    }
    folders.add(path);
  },
  mv: jest.fn(async (from, to) => {
    const folder = to.slice(0, to.lastIndexOf('/'));
    if (!Object.values(fs.dirs).includes(folder) && !(await fs.exists(folder))) {
      throw new Error("mv failed because the destination directory doesn't exist");
    }
    files.set(to, read(from));
    files.delete(from);
  }),
  async unlink(path) {
    for (const each of allPaths().filter(other => isBelow(path, other))) {
      files.delete(each);
      folders.delete(each);
    }
  },
  stat: async path => ({ path, size: read(path).length, type: 'file' }),
  slice: async (from, to, start, end) => files.set(to, read(from).subarray(start, end)) && to,
  readFile: async (path, encoding) =>
    encoding === 'ascii' ? [...Int8Array.from(read(path))] : read(path).toString(encoding),
  writeFile: async (path, data, encoding = 'utf8') =>
    void files.set(path, Buffer.from(data, encoding)),
};

/** File names go out unescaped, and a missing file as an empty part, as on Android. */
function encodeForm(parts, boundary) {
  const encodePart = ({ name, filename, data }) => [
    `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`,
    filename ? `; filename="${filename}"\r\n\r\n` : '\r\n\r\n',
    filename ? (files.get(data.replace(WRAPPED, '')) ?? '') : data,
    '\r\n',
  ];
  const pieces = [...parts.flatMap(encodePart), `--${boundary}--\r\n`];
  return Buffer.concat(pieces.map(piece => Buffer.from(piece)));
}

function startTask({ path, followRedirect = true }, method, url, headers, parts) {
  const listeners = {};
  let cancel;

  async function exchange() {
    await null;
    const boundary = 'ReactNativeBlobUtil-boundary';
    const body = parts && encodeForm(parts, boundary);
    // Events are throttled, so the last one is seldom 100%.
    listeners.upload?.(Math.floor(body.length / 2), body.length);
    const response = await fetch(url, {
      method,
      body,
      headers: {
        ...headers,
        ...(body && { 'Content-Type': `multipart/form-data; boundary=${boundary}` }),
      },
      redirect: followRedirect ? 'follow' : 'manual',
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    listeners.download?.(bytes.length, bytes.length);
    if (path) {
      // A refusal's body lands in the file too.
      files.set(path, bytes);
    }
    return {
      info: () => ({ status: response.status }),
      text: () => String(bytes),
      path: () => path,
    };
  }

  const task = new Promise((resolve, reject) => {
    cancel = () =>
      reject(Object.assign(new Error('canceled'), { name: 'ReactNativeBlobUtilCanceledFetch' }));
    exchange().then(resolve, reject);
  });
  const listening = kind => (_options, listener) => (listeners[kind] = listener) && task;
  return Object.assign(task, {
    cancel,
    uploadProgress: listening('upload'),
    progress: listening('download'),
  });
}

beforeEach(() => {
  files.clear();
  folders.clear();
});

module.exports = {
  __esModule: true,
  files,
  default: {
    fs,
    wrap: path => WRAPPED + path,
    config: options => ({ fetch: (...request) => startTask(options, ...request) }),
  },
};
