import { alignText, PAGE_EDGE, THUMBNAIL_EDGE } from '@ecm/core/documents';
import type { Sharp } from 'sharp';
import { outlineText } from '../plain-text';
import type { PagedFormat, Tasks } from '../protocol';
import { RECOGNITION_EDGE } from './clean-page';
import { countImagePages, drawImagePage, outlineImage, toJpeg, toPhoto } from './images';
import { countPdfPages, drawPdfPage, outlinePdf } from './pdf';
import { recogniseText } from './recognition';

type Draw = (bytes: Buffer, page: number, edge: number) => Promise<Sharp>;
const draw: Record<PagedFormat, Draw> = { image: drawImagePage, pdf: drawPdfPage };
const count = { image: countImagePages, pdf: countPdfPages };
const outline = { image: outlineImage, pdf: outlinePdf, text: outlineText };

export const tasks: Tasks = {
  photo: toPhoto,
  pdf: async (first, others) => (await import('./join-pages')).joinPages([first, ...others]),
  thumbnail: async (bytes, format) => toJpeg(await draw[format](bytes, 1, THUMBNAIL_EDGE), 75),
  page: async (bytes, format, page) => toJpeg(await draw[format](bytes, page, PAGE_EDGE)),
  outline: async (bytes, format) => outline[format](bytes),
  recognise: async (bytes, format, page) =>
    alignText(await recogniseText(await draw[format](bytes, page, RECOGNITION_EDGE))),
  pageCount: (bytes, format) => count[format](bytes),
};
