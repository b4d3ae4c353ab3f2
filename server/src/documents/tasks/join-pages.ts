import { PDFDocument } from 'pdf-lib';

/** The long edge of A4, in points. */
const PAGE_POINTS = 842;

/** A PDF that holds the JPEGs as they are, one to a page. */
export async function joinPages(jpegs: Buffer[]): Promise<Buffer> {
  // With no creation time, the same pages give the same bytes and count as a duplicate.
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const jpeg of jpegs) {
    // pdf-lib reads from the start of the underlying memory, so it gets a copy of its own.
    const image = await pdf.embedJpg(new Uint8Array(jpeg));
    const size = image.scaleToFit(PAGE_POINTS, PAGE_POINTS);
    pdf.addPage([size.width, size.height]).drawImage(image, size);
  }
  return Buffer.from(await pdf.save());
}
