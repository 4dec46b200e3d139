import type { Point } from '@river-ferry/domain/geo';
import type { Language } from '@river-ferry/domain/language';
import { SECOND } from '@river-ferry/domain/time';
import { type Html, html } from '../../infra/html.ts';
import { pageHead, pageHeader } from '../../infra/pages.ts';
import { TEXTS } from './texts.ts';

export interface Page {
  /** Messengers show it in their preview of the link, so it names nobody and no place. */
  title: string;
  /** What has happened. A screen reader hears of a change to it. */
  news: Html | null;
  body: Html;
  /** Null once nothing can change. */
  refreshEvery: number | null;
}

export interface JourneyEnd {
  pier: string;
  time?: string;
  date?: string;
}

const WAVES = `M0 14${' q7.5 -7 15 0 t15 0'.repeat(24)}`;

export function banner(tone: 'good' | 'warn' | 'bad' | 'info', title: string, lines: (string | null)[] = []): Html {
  return html`<div class="banner ${tone}"><strong>${title}</strong>${lines.map((line) => line && html`<p>${line}</p>`)}</div>`;
}

/** Two ends joined by a line of water, with the boat on it if `share` of the way is known to be behind. */
export function journey(ends: readonly JourneyEnd[], share?: number): Html {
  const boat = (at: number): Html =>
    html`<svg x="${Math.round(6 + at * 88)}%" y="14"><circle r="13"/><path d="M-8 1h16l-3 5h-10zM-3 -5h5l3 4h-8z"/></svg>`;
  const end = ({ pier, time, date }: JourneyEnd): Html =>
    html`<div>${time && html`<p class="time">${time}</p>`}<p class="pier">${pier}</p>${date && html`<p class="quiet">${date}</p>`}</div>`;
  return html`<div class="journey">
    <svg class="water" aria-hidden="true"><path d="${WAVES}"/>${share !== undefined && boat(share)}</svg>${ends.map(end)}
  </div>`;
}

export function facts(pairs: readonly (readonly [string, string])[]): Html {
  return html`<dl>${pairs.map(([label, value]) => html`<div><dt class="quiet">${label}</dt><dd>${value}</dd></div>`)}</dl>`;
}

export function mapButton(label: string, point: Point): Html {
  const [lat, lon] = [point.lat.toFixed(5), point.lon.toFixed(5)];
  const href = `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=16/${lat}/${lon}`;
  return html`<a class="button" href="${href}" target="_blank" rel="noreferrer">${label}</a>`;
}

export function gonePage(language: Language): Page {
  const { gone, goneHint } = TEXTS[language];
  const body = html`<div class="card empty"><h1>${gone}</h1><p class="quiet">${goneHint}</p></div>`;
  return { title: gone, news: null, body, refreshEvery: null };
}

export function framed({ title, news, body, refreshEvery }: Page, language: Language): Html {
  const texts = TEXTS[language];
  return html`<!doctype html>
<html lang="${language}">
  <head>
    ${pageHead(title)}
    <meta name="robots" content="noindex, nofollow">
    <script type="module" src="/s/assets/page.js"></script>
  </head>
  <body data-refresh-seconds="${refreshEvery === null ? '' : refreshEvery / SECOND}">
    ${pageHeader(language)}
    <main>
      <div role="status"><div id="stale" hidden>${banner('warn', texts.offline, [texts.offlineHint])}</div><div id="news">${news}</div></div>
      <div id="body">${body}${refreshEvery !== null && html`<p class="quiet note">${texts.live}</p>`}</div>
    </main>
  </body>
</html>`;
}
