/** The main open-source parts of the app and the server, by licence. */
export const NOTICES = [
  {
    licence: 'LGPL-3.0',
    parts: 'libvips (GLib, Pango, librsvg, libexif, FriBidi, proxy-libintl), libheif, libde265',
  },
  {
    licence: 'MIT',
    parts:
      'React, React Native, React Native for Web, React Navigation, Reanimated, Expo, Redux Toolkit, React Hook Form, i18next, Moment, axios, Zod, Fastify, Kysely, better-sqlite3, node-postgres, pdf-lib',
  },
  {
    licence: 'Apache-2.0',
    parts: 'Tesseract, tessdata, sharp, Material Design Icons, AWS SDK for JavaScript',
  },
  { licence: 'BSD-3-Clause', parts: 'PDFium' },
  { licence: 'SIL OFL 1.1', parts: 'Plus Jakarta Sans' },
];
