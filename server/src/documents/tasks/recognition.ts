import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import type { Sharp } from 'sharp';
import type { Page, Worker } from 'tesseract.js';
import { cleanPage } from './clean-page';

const LANGUAGES = ['eng', 'deu', 'fra', 'spa'];

/** The other ways in which a page may lie. Sideways print gives no text, or only stray marks. */
const TURNS = [90, 270, 180];

/** Confidence is out of 100. */
const isLegible = ({ confidence, text }: Page): boolean => confidence >= 70 && text.length >= 10;

/** Neither a few sure marks nor a page of guesses outweighs real lines. */
const worth = ({ confidence, text }: Page): number => confidence ** 3 * text.length;

/** The worker's entry file finds the installed packages, in a checkout and in a release. */
const modelFolder = (language: string): string =>
  join(
    dirname(createRequire(process.argv[1] ?? '').resolve(`@tesseract.js-data/${language}`)),
    '4.0.0_best_int',
  );

/** tesseract.js takes one folder of models, so they share a temporary one while it starts. */
async function startTesseract(): Promise<Worker> {
  const { createWorker, OEM, PSM } = (await import('tesseract.js')).default;
  const langPath = await mkdtemp(join(tmpdir(), 'ecm-models-'));
  try {
    for (const language of LANGUAGES) {
      const name = `${language}.traineddata.gz`;
      await copyFile(join(modelFolder(language), name), join(langPath, name));
    }
    const worker = await createWorker(LANGUAGES, OEM.LSTM_ONLY, {
      langPath,
      cacheMethod: 'none',
      // A failure also rejects the call that caused it.
      errorHandler: () => undefined,
    });
    await worker.setParameters({
      // Page layout analysis drops the figures of ruled tables, and search needs no reading order.
      tessedit_pageseg_mode: PSM.SPARSE_TEXT,
      user_defined_dpi: '240',
      tessedit_do_invert: '0',
      debug_file: '/dev/null',
    });
    return worker;
  } finally {
    await rm(langPath, { recursive: true });
  }
}

let tesseract: Promise<Worker> | undefined;

async function recognise(page: Sharp): Promise<Page> {
  const worker = await (tesseract ??= startTesseract());
  const image = await page.png({ compressionLevel: 1 }).toBuffer();
  return (await worker.recognize(image, { rotateAuto: true })).data;
}

export async function recogniseText(image: Sharp): Promise<string> {
  const page = await cleanPage(image);
  let best = await recognise(page.clone());
  for (const angle of TURNS) {
    if (!isLegible(best)) {
      const turned = await recognise(page.clone().rotate(angle));
      best = worth(turned) > worth(best) ? turned : best;
    }
  }
  return best.text;
}
