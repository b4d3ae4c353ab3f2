// Draws the icon, a sheet in a gold folder, for Android, iOS and the web. Run from app/.
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';

/** On Android's canvas of 108 units, inside the circle that every launcher shows. */
const SHAPES = [
  ['#c9820e', 'M31 42a4 4 0 0 1 4-4h10l5 5h23a4 4 0 0 1 4 4v10H31z'],
  ['#ffffff', 'M42 32h18l9 9v22H39V35a3 3 0 0 1 3-3z'],
  ['#c5d1e0', 'M60 32l9 9h-7a2 2 0 0 1-2-2z'],
  ['#0d2647', 'M44 39h11v2.4H44zM44 45h20v2.4H44z'],
  [
    '#f5a623',
    'M33 52h42a3 3 0 0 1 3 3.4L76 71a4.5 4.5 0 0 1-4.4 4H36.4A4.5 4.5 0 0 1 32 71l-2-15.6A3 3 0 0 1 33 52z',
  ],
  ['#0d2647', 'M48 61h12a2 2 0 0 1 0 4H48a2 2 0 0 1 0-4z'],
];

const svg = radius => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72">
  <linearGradient id="navy" x2="1" y2="1">
    <stop stop-color="#1a3a63" /><stop offset="1" stop-color="#081a33" />
  </linearGradient>
  <rect x="18" y="18" width="72" height="72" rx="${radius}" fill="url(#navy)" />
${SHAPES.map(([fill, path]) => `  <path fill="${fill}" d="${path}" />`).join('\n')}
</svg>
`;

const vector = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp"
  android:viewportWidth="108" android:viewportHeight="108">
${SHAPES.map(([fill, path]) => `  <path android:fillColor="${fill}" android:pathData="${path}" />`).join('\n')}
</vector>
`;

await writeFile('web/icon.svg', svg(16));
await writeFile('android/app/src/main/res/drawable/ic_launcher_foreground.xml', vector);
// iOS rounds the corners itself, and refuses an alpha channel.
await sharp(Buffer.from(svg(0)), { density: 1024 })
  .resize(1024)
  .removeAlpha()
  .toFile('ios/ECM/Images.xcassets/AppIcon.appiconset/icon.png');
