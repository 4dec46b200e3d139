import type { Language } from '@river-ferry/domain/language';
import { compact } from '@river-ferry/domain/look-alikes';
import { shownName } from '@river-ferry/domain/names';
import { type Html, html } from '../../infra/html.ts';
import type { Attachment, Mail } from '../../providers/mail/mailer.ts';
import { TEXTS } from './texts.ts';

export type Fact = [label: string, value: string];

export interface JourneyEnd {
  label: string;
  pier: string;
  time: string;
  /** With the zone. */
  date: string;
}

export interface PrintedTicket {
  fullName: string;
  latinName?: string;
  /** The fare type, the place and the price. */
  details: string;
  code: string;
  qr: string;
}

/** What a letter says. Its HTML, its plain text and its PDF are all made from this. */
export interface Letter {
  language: Language;
  subject: string;
  heading: string;
  paragraphs: string[];
  link?: { label: string; url: string };
  journey?: JourneyEnd[];
  tickets?: PrintedTicket[];
  facts: Fact[];
  notes: string[];
  attachments?: Attachment[];
}

export const INK = { text: '#10212E', quiet: '#4E6272', river: '#0B4F7C', ground: '#F5F8FA', line: '#D9E2E8' };

export function qrContentId(position: number): string {
  return `qr-${position + 1}@river-ferry`;
}

export function renderLetter(letter: Letter): Omit<Mail, 'id' | 'to'> {
  return {
    subject: letter.subject,
    text: asText(letter),
    html: asHtml(letter).text,
    attachments: letter.attachments ?? [],
  };
}

function asText({ language, heading, paragraphs, link, journey = [], tickets = [], facts, notes }: Letter): string {
  const blocks = [
    [heading],
    paragraphs,
    link ? [`${link.label}: ${link.url}`] : [],
    journey.map(({ label, pier, time, date }) => `${label}: ${pier}, ${time}, ${date}`),
    // Unspaced here, so that searching a mailbox for the code finds the letter.
    ...tickets.map(({ details, code, ...names }) => [
      shownName(names),
      details,
      `${TEXTS[language].code}: ${compact(code)}`,
    ]),
    facts.map(([label, value]) => `${label}: ${value}`),
    notes,
  ];
  return blocks
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

// Tables and inline styles, which are all that mail programs agree on.
function asHtml({ language, subject, heading, paragraphs, link, journey, tickets = [], facts, notes }: Letter): Html {
  const quiet = `color:${INK.quiet};font-size:14px`;
  const rule = `border-top:1px solid ${INK.line}`;
  const ends = journey?.map(
    ({ pier, time, date }, index) => html`<td width="50%" valign="top" align="${index === 0 ? 'left' : 'right'}">
      <div style="font-size:30px;font-weight:700">${time}</div>
      <div style="font-weight:600">${pier}</div>
      <div style="${quiet}">${date}</div></td>`,
  );
  const passes = tickets.map(
    (
      { details, code, ...names },
      index,
    ) => html`<div style="border-top:2px dashed ${INK.line};padding:20px 0;text-align:center">
      <div style="font-weight:600">${shownName(names)}</div>
      <div style="${quiet}">${details}</div>
      <img src="cid:${qrContentId(index)}" width="240" height="240" alt="QR" style="margin:8px 0">
      <div style="font:600 18px ui-monospace,Menlo,Consolas,monospace">${code}</div></div>`,
  );
  const rows = facts.map(
    ([label, value]) => html`<tr><td valign="top" style="${rule};${quiet};padding:10px 12px 10px 0">${label}</td>
      <td align="right" style="${rule};padding:10px 0">${value}</td></tr>`,
  );
  return html`<!doctype html>
<html lang="${language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<title>${subject}</title></head>
<body style="margin:0;padding:12px;background:${INK.ground};color:${INK.text};font:16px/1.45 -apple-system,'Segoe UI',Roboto,Arial,sans-serif;overflow-wrap:anywhere">
<div style="max-width:480px;margin:0 auto;background:#FFFFFF;border-radius:16px;overflow:hidden">
  <div style="background:${INK.river};color:#FFFFFF;padding:20px">
    <div style="font-size:14px">${TEXTS[language].brand}</div>
    <h1 style="margin:4px 0 0;font-size:24px;line-height:1.2">${heading}</h1>
  </div>
  <div style="padding:4px 20px 12px">
    ${paragraphs.map((text) => html`<p>${text}</p>`)}
    ${link && html`<p><a href="${link.url}" style="display:inline-block;padding:12px 20px;border-radius:12px;background:${INK.river};color:#FFFFFF;font-weight:600;text-decoration:none">${link.label}</a></p>`}
    ${ends && html`<table role="presentation" width="100%" style="margin:20px 0"><tr>${ends}</tr></table>`}
    ${passes}
    <table width="100%" cellspacing="0">${rows}</table>
    ${notes.map((text) => html`<p style="${quiet}">${text}</p>`)}
  </div>
</div></body></html>`;
}
