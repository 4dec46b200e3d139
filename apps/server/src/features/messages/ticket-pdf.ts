import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { INK, type Letter } from './letter.ts';
import { FONT, fitsOwnLine, printable } from './printable.ts';
import { TEXTS } from './texts.ts';

const MARGIN = 48;
const QR_SIZE = 200;

/** A page for each ticket, to print and hand to its traveller. `qrImages` are in the order of the letter's tickets. */
export function ticketPdf(letter: Letter, qrImages: readonly Buffer[], createdAt: Date): Promise<Buffer> {
  const { language, subject, journey = [], tickets = [], facts, notes } = letter;
  const info = { Title: subject, CreationDate: createdAt };
  const pdf = new PDFDocument({ size: 'A4', margin: MARGIN, font: FONT, autoFirstPage: false, lang: language, info });
  const write = (text: string, size: number, colour: string, gap = 0): void => {
    pdf
      .fontSize(size)
      .fillColor(colour)
      .text(printable(text), { width: pdf.page.width - 2 * MARGIN, paragraphGap: gap });
  };

  for (const [index, { fullName, latinName, details, code }] of tickets.entries()) {
    pdf.addPage();
    write(TEXTS[language].brand, 12, INK.river, 10);
    // Naming features makes PDFKit set the line as a whole, which Arabic and Hebrew need.
    if (latinName && fitsOwnLine(fullName)) pdf.fontSize(22).fillColor(INK.text).text(fullName, { features: [] });
    write(latinName ?? fullName, 22, INK.text);
    write(details, 13, INK.quiet, 16);
    for (const { label, pier, time, date } of journey) {
      write(`${label}: ${date}`, 10, INK.quiet);
      write(`${time}  ${pier}`, 20, INK.text, 10);
    }
    const qr = qrImages[index];
    if (qr) pdf.image(qr, { width: QR_SIZE });
    write(code, 16, INK.text, 20);
    for (const [label, value] of facts) write(`${label}: ${value}`, 11, INK.text, 2);
    pdf.moveDown();
    for (const note of notes) write(note, 9, INK.quiet, 2);
  }
  pdf.end();
  return buffer(pdf);
}
