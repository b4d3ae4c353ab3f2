import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import sharp, { type Sharp } from 'sharp';
import type { Worker } from 'tesseract.js';
import { unreadable } from './images';

export const RECOGNITION_EDGE = 2600;
const MORE_LANGUAGES = ['deu', 'fra', 'spa'];

/** The worker's entry file finds the installed packages, in a checkout and in a release. */
const modelFolder = (language: string): string =>
  join(
    dirname(createRequire(process.argv[1] ?? '').resolve(`@tesseract.js-data/${language}`)),
    '4.0.0_best_int',
  );

/** tesseract.js takes one folder of models, so the others go straight into its own memory. */
async function startTesseract(): Promise<Worker> {
  const { createWorker, OEM } = await import('tesseract.js');
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: modelFolder('eng'),
    cacheMethod: 'none',
    // A failure also rejects the call that caused it.
    errorHandler: () => undefined,
  });
  for (const language of MORE_LANGUAGES) {
    const name = `${language}.traineddata`;
    const model = gunzipSync(await readFile(join(modelFolder(language), `${name}.gz`)));
    await worker.FS('writeFile', [name, model]);
  }
  await worker.reinitialize(
    'eng',
    OEM.LSTM_ONLY,
    `tessedit_load_sublangs ${MORE_LANGUAGES.join('+')}`,
  );
  return worker;
}

let tesseract: Promise<Worker> | undefined;

export async function recogniseText(page: Sharp): Promise<string> {
  const image = await sharp(await page.greyscale().png().toBuffer().catch(unreadable)).toBuffer();
  const worker = await (tesseract ??= startTesseract());
  return (await worker.recognize(image, { rotateAuto: true })).data.text;
}
