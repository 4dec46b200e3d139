export const POSTER = { width: 1800, height: 860 };

type Shots = Record<'ticket' | 'taxi' | 'captain' | 'office', Buffer>;

const image = (png: Buffer): string => `<img src="data:image/png;base64,${png.toString('base64')}">`;

/** The three apps side by side on a drawn river. */
export function posterHtml({ ticket, taxi, captain, office }: Shots): string {
  return `<style>
    body { margin: 0; overflow: hidden; background: linear-gradient(#0B4F7C, #08324F); font: 600 24px system-ui, sans-serif; color: #fff }
    svg { position: fixed; bottom: 0 }
    main { position: relative; display: flex; justify-content: center; align-items: end; gap: 40px; padding-top: 64px }
    figure { margin: 0; display: grid; gap: 26px; justify-items: center }
    div { display: flex; align-items: center; gap: 20px; height: 680px }
    img { display: block; box-shadow: 0 18px 48px #0007 }
    .phones img { width: 300px; border: 8px solid #0C1720; border-radius: 34px }
    .desk img { width: 690px; border: 8px solid #0C1720; border-radius: 18px }
  </style>
  <svg viewBox="0 0 1800 420" fill="#7DBDEB" fill-opacity=".09">
    <path d="M0 90C300 0 520 190 900 110S1500 0 1800 80V420H0Z"/>
    <path d="M0 210C340 300 600 130 960 200S1540 290 1800 190V420H0Z"/>
    <path d="M0 320C280 250 640 380 980 320S1520 250 1800 330V420H0Z"/>
  </svg>
  <main>
    <figure><div class="phones">${image(ticket)}${image(taxi)}</div>Passenger app</figure>
    <figure><div class="phones">${image(captain)}</div>Captain app</figure>
    <figure><div class="desk">${image(office)}</div>Back office</figure>
  </main>`;
}
