import { requestCode } from '@river-ferry/contract/accounts';
import { readAuthenticatorLink, setUpAuthenticator } from '@river-ferry/contract/office/authenticators';
import { changeNumberByLink, requestNumberLink } from '@river-ferry/contract/recovery';
import type { Language } from '@river-ferry/domain/language';
import { type Html, html } from '../../infra/html.ts';
import type { Page } from './index.ts';
import { TEXTS } from './texts.ts';

function steps(language: Language, forms: Html): Html {
  const { problems, noScript } = TEXTS[language];
  return html`<noscript>${noScript}</noscript>${forms}
    <p id="problem" class="banner bad" role="alert" data-words="${JSON.stringify(problems)}"></p>
    <script type="module" src="/account/assets/account.js"></script>`;
}

const codeField = (label: string): Html =>
  html`<label>${label}<input name="code" inputmode="numeric" autocomplete="one-time-code" required></label>`;
const submit = (label: string): Html => html`<button class="button main">${label}</button>`;
const outcome = (id: string, text: string): Html =>
  html`<p id="${id}" class="banner good" role="status" data-step hidden>${text}</p>`;

export function numberPage(language: Language): Page {
  const t = TEXTS[language].number;
  const forms = html`
    <form id="phone" class="card" action="${requestCode.path}" data-next="code" data-step hidden>
      <p>${t.phoneHint}</p>
      <label>${t.phone}<input name="phone" type="tel" autocomplete="tel" placeholder="+7 900 123-45-67" required></label>
      ${submit(t.getCode)}
    </form>
    <form id="code" class="card" action="${changeNumberByLink.path}" data-next="done" data-step hidden>
      ${codeField(t.code)}${submit(t.move)}
      <button type="button" class="button" data-back="phone">${t.back}</button>
    </form>
    <form id="no-link" class="card" action="${requestNumberLink.path}" data-next="sent" data-step hidden>
      <p>${t.emailHint}</p>
      <label>${t.email}<input name="email" inputmode="email" autocapitalize="none" autocomplete="email" required></label>
      ${submit(t.sendLink)}
    </form>
    ${outcome('done', t.done)}${outcome('sent', t.sent)}`;
  return { title: t.title, body: steps(language, forms) };
}

export function authenticatorPage(language: Language): Page {
  const t = TEXTS[language].authenticator;
  const forms = html`
    <form id="offer" class="card" action="${setUpAuthenticator.path}" data-source="${readAuthenticatorLink.path}" data-next="done" data-step hidden>
      <p>${t.scan}</p>
      <div class="code"><img alt="${t.qr}" width="240" height="240"></div>
      <a class="button">${t.open}</a>
      <p><span class="quiet">${t.key}</span><br><code></code></p>
      ${codeField(t.code)}${submit(t.finish)}
    </form>
    <p id="no-link" class="card" data-step hidden>${t.ask}</p>
    ${outcome('done', t.done)}`;
  return { title: t.title, body: steps(language, forms) };
}
