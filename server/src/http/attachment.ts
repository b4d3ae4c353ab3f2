import contentDisposition from 'content-disposition';

/** A Content-Disposition that carries any name exactly, with an ASCII one for old clients. */
export const attachment = (name: string): string =>
  contentDisposition(name, { fallback: name.replace(/[^\x20-\x7e]|["%\\]/gu, '_') });
