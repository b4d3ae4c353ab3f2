import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import type { Invoice } from './firm';

const NAVY = rgb(0.05, 0.15, 0.28);

/** A one-page PDF on the sender's letterhead. */
export async function letter(sender: string, subject: string, lines: string[]): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const bold = await pdf.embedFont(StandardFonts.HelveticaBold);
  const page = pdf.addPage();
  const { width, height } = page.getSize();
  page.drawRectangle({ x: 0, y: height - 110, width, height: 110, color: NAVY });
  page.drawText(sender, { x: 56, y: height - 68, font: bold, size: 26, color: rgb(1, 1, 1) });
  page.drawText('Example Bakery\n1 Sample Street\nExampleton', {
    x: 56,
    y: 680,
    size: 13,
    lineHeight: 18,
  });
  page.drawText(subject, { x: 56, y: 570, font: bold, size: 22, color: NAVY });
  page.drawText(lines.join('\n'), { x: 56, y: 530, size: 14, lineHeight: 26 });
  page.drawText('A fictional document for the ECM demo.', { x: 56, y: 50, size: 10 });
  return Buffer.from(await pdf.save());
}

export const invoicePaper = ({
  party,
  number,
  date,
  goods,
  amount,
  due,
}: Invoice): Promise<Buffer> =>
  letter(party, `Invoice ${number}`, [
    `Date: ${date}`,
    `For: ${goods}`,
    `Total: EUR ${amount}`,
    `Please pay by ${due}.`,
  ]);
