import { MINUTE_MS } from '../common';

export const MAX_IMAGE_MEGAPIXELS = 250;
/** HEIC has no streaming decoder, so all of its pixels are in memory at once. */
export const MAX_HEIC_MEGAPIXELS = 70;
export const PHOTO_LONG_EDGE = 2000;
export const THUMBNAIL_EDGE = 320;
export const PAGE_EDGE = 2000;

/** What lies beyond these three is kept and shown, but not searched. */
export const MAX_TEXT_PAGES = 2000;
export const MAX_RECOGNISED_PAGES = 300;
export const MAX_TEXT_CHARACTERS = 5_000_000;

/** The limits of one piece of work, such as converting a photo or recognising a page. */
export const DOCUMENT_TIME_LIMIT_MS = 2 * MINUTE_MS;
export const DOCUMENT_MEMORY_LIMIT_BYTES = 1536 * 1024 * 1024;
export const MAX_READING_TRIES = 3;

export const TEXT_PREVIEW_BYTES = 256 * 1024;

/** Files and folders in one ZIP. */
export const MAX_ARCHIVE_ENTRIES = 20_000;
export const ARCHIVE_LINK_MS = 2 * MINUTE_MS;
