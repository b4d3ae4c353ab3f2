import { PDFDocument, StandardFonts } from 'pdf-lib';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';

/** A PDF with one typed page for each text. */
export async function typedPdf(pages: string[], size = 14) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const text of pages) {
    pdf.addPage().drawText(text, { x: 50, y: 760, font, size, lineHeight: size * 1.5 });
  }
  return Buffer.from(await pdf.save());
}

/** A JPEG of a page, whose words exist only as pixels. */
export async function printedPage(text: string) {
  const library = await PDFiumLibrary.init();
  const pdf = await library.loadDocument(await typedPdf([text]));
  const { data, width, height } = await pdf.getPage(0).render({ scale: 2, render: 'bitmap' });
  library.destroy();
  return sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg()
    .toBuffer();
}
