/** What the build makes. A part is rebuilt when one of its sources changes or its output is gone. */
export const PARTS = {
  server: {
    sources: ['server/src'],
    output: 'dist/ecm.js',
    load: () => import('./server.js'),
  },
  web: {
    sources: ['app/src', 'app/web', 'app/tsconfig.json', 'app/vite.config.mjs'],
    output: 'dist/web/index.html',
    load: () => import('./web.js'),
  },
};

export const SHARED_SOURCES = ['core/src', 'scripts/build', 'package-lock.json'];
