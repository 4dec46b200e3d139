import type { Language } from '@river-ferry/domain/language';
import { DAY } from '@river-ferry/domain/time';
import { type Html, html } from '../../infra/html.ts';
import type { Settings } from '../../infra/settings.ts';
import type { Page } from './index.ts';
import { POLICY } from './policy-texts.ts';

function section(heading: string, points: string[]): Html {
  return html`<section class="card"><h2>${heading}</h2><ul>${points.map((point) => html`<li>${point}</li>`)}</ul></section>`;
}

function contact(heading: string, { dataController: { name, address, email } }: Settings): Html {
  return html`<section class="card"><h2>${heading}</h2>
    <p>${name}${address && html`<br>${address}`}<br><a href="mailto:${email}">${email}</a></p></section>`;
}

export function policyPage(language: Language, settings: Settings): Page {
  const t = POLICY[language];
  const sections = t.sections(settings.travellerRetention / DAY).map(({ heading, points }) => section(heading, points));
  const body = html`<p>${t.lead}</p>${contact(t.controller, settings)}${sections}
    <a class="button" href="/account/delete?lang=${language}">${t.deletion.title}</a>`;
  return { title: t.title, body };
}

/** The deleting itself is the web app's, so that it takes the same proofs as any other sign-in. */
export function deletionPage(language: Language, settings: Settings): Page {
  const { deletion: t, title: policyTitle } = POLICY[language];
  const body = html`<section class="card"><p>${t.lead}</p>
      <a class="button main" href="${settings.publicUrl}/profile/data">${t.action}</a><p class="quiet">${t.inApp}</p></section>
    ${section(t.heading, t.points)}${contact(t.cannot, settings)}
    <a class="button" href="/privacy?lang=${language}">${policyTitle}</a>`;
  return { title: t.title, body };
}
