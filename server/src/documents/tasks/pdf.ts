import {
  alignText,
  MAX_RECOGNISED_PAGES,
  MAX_TEXT_CHARACTERS,
  MAX_TEXT_PAGES,
} from '@ecm/core/documents';
import { Problem } from '@ecm/core/problems';
import type { PDFiumDocument, PDFiumLibrary, PDFiumPage } from '@hyzyla/pdfium';
import sharp, { type Sharp } from 'sharp';
import type { Outline } from '../protocol';

/** A scanner's stamp or a page number is less than this, and any typed page is more. */
const FEW_CHARACTERS = 200;

/** The wrapper closes a page only after drawing it, and does not say when loading one failed. */
interface PageHandle {
  pageIdx: number;
  module: { _FPDF_ClosePage(page: number): void };
}
const handleOf = (page: PDFiumPage): PageHandle => page as unknown as PageHandle;

let library: Promise<PDFiumLibrary> | undefined;
let current: { bytes: Buffer; pdf: PDFiumDocument } | undefined;

/** Keeps the last document open, as its pages are asked for one after another. */
async function open(bytes: Buffer): Promise<PDFiumDocument> {
  if (current?.bytes !== bytes) {
    current?.pdf.destroy();
    current = undefined;
    library ??= import('@hyzyla/pdfium').then(pdfium => pdfium.PDFiumLibrary.init());
    const pdf = await (await library).loadDocument(bytes).catch((error: Error) => {
      const locked = /password|security/i.test(error.message);
      throw new Problem(locked ? 'document_locked' : 'document_damaged');
    });
    current = { bytes, pdf };
  }
  return current.pdf;
}

export const countPdfPages = async (bytes: Buffer): Promise<number> =>
  (await open(bytes)).getPageCount();

export async function drawPdfPage(bytes: Buffer, number: number, edge: number): Promise<Sharp> {
  const pdf = await open(bytes);
  if (number > pdf.getPageCount()) {
    throw new Problem('not_found');
  }
  const page = pdf.getPage(number - 1);
  if (!handleOf(page).pageIdx) {
    throw new Problem('document_damaged');
  }
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = edge / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({
    width: Math.max(1, Math.round(originalWidth * scale)),
    height: Math.max(1, Math.round(originalHeight * scale)),
    scale: 1,
    render: 'bitmap',
    renderFormFields: true,
  });
  return sharp(data, { raw: { width, height, channels: 4 } }).removeAlpha();
}

function hasGraphics(page: PDFiumPage): boolean {
  for (const object of page.objects()) {
    if (object.type !== 'text') {
      return true;
    }
  }
  return false;
}

function readPage(page: PDFiumPage): { text: string; isPicture: boolean } | undefined {
  const { module, pageIdx } = handleOf(page);
  if (!pageIdx) {
    return undefined;
  }
  // PDFium puts this mark where a hyphen splits a word at the end of a line.
  const text = page.getText().replaceAll('\u0002', '');
  const isPicture = text.trim().length < FEW_CHARACTERS && hasGraphics(page);
  module._FPDF_ClosePage(pageIdx);
  return { text, isPicture };
}

export async function outlinePdf(bytes: Buffer): Promise<Outline> {
  const pdf = await open(bytes);
  const pageCount = pdf.getPageCount();
  const lastPage = Math.min(pageCount, MAX_TEXT_PAGES);
  const picturePages = [];
  let text = '';
  let pagesRead = 0;
  for (let number = 1; number <= lastPage && text.length <= MAX_TEXT_CHARACTERS; number++) {
    const page = readPage(pdf.getPage(number - 1));
    if (page) {
      pagesRead++;
      text += `${page.text}\n`;
    }
    if (page?.isPicture) {
      picturePages.push(number);
    }
  }
  if (pagesRead === 0) {
    throw new Problem('document_damaged');
  }
  return {
    pageCount,
    text: alignText(text.slice(0, MAX_TEXT_CHARACTERS)),
    picturePages: picturePages.slice(0, MAX_RECOGNISED_PAGES),
    complete:
      pagesRead === pageCount &&
      text.length <= MAX_TEXT_CHARACTERS &&
      picturePages.length <= MAX_RECOGNISED_PAGES,
  };
}
