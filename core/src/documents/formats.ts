/** How a file is shown and read. Markup such as HTML and SVG counts as text, so it never runs. */
export type DocumentFormat = 'image' | 'pdf' | 'text' | 'other';

const FORMATS: Array<[DocumentFormat, RegExp]> = [
  ['pdf', /^application\/pdf$/],
  ['image', /^image\/(jpeg|a?png|webp|gif|tiff|avif|hei[cf](-sequence)?)$/],
  ['text', /^text\/|^message\/rfc822$|[/+](xml|json|yaml)$/],
];

export const documentFormat = (mimeType: string): DocumentFormat =>
  FORMATS.find(([, pattern]) => pattern.test(mimeType))?.[0] ?? 'other';

/** Whether the server draws a thumbnail and pages for this type. */
export const hasPages = (mimeType: string): boolean =>
  ['image', 'pdf'].includes(documentFormat(mimeType));
