import type { Language } from '@river-ferry/domain/language';
import { formatPhone } from '@river-ferry/domain/phone';
import { eq } from 'drizzle-orm';
import type { App, JobHandler } from '../../infra/feature.ts';
import { handleJob, jobKind } from '../../infra/jobs/queue.ts';
import { issueLink } from '../accounts/index.ts';
import { type UserRow, users } from '../accounts/tables.ts';
import { type Letter, renderLetter } from '../messages/index.ts';
import { TEXTS } from './texts.ts';

export const numberLostJob = jobKind<{ userId: string }>('account.number_lost.mail', 'mail');
export const numberChangedJob = jobKind<{ userId: string }>('account.number_changed.mail', 'mail');

type Words = Pick<Letter, 'heading' | 'paragraphs' | 'link'>;

export async function writeTo(
  app: App,
  { email, language }: UserRow,
  id: string,
  say: (language: Language) => Words,
): Promise<void> {
  if (email === null) return;
  const words = say(language);
  const letter = { ...words, language, subject: words.heading, facts: [], notes: [] };
  await app.providers.mail.send({ id, to: email, ...renderLetter(letter) });
}

async function readUser(app: App, userId: string): Promise<UserRow | undefined> {
  return (await app.read(async ({ db }) => db.select().from(users).where(eq(users.id, userId))))[0];
}

export const recoveryLetters: JobHandler[] = [
  handleJob(numberLostJob, async (app, { userId }, job) => {
    const user = await readUser(app, userId);
    if (!user?.lostPhone || user.email === null) return;
    const phone = formatPhone(user.lostPhone);
    // Made here, since a job's payload is stored in the clear.
    const { url } = await app.transaction((tx) => issueLink(tx, userId, 'number'));
    // A retry carries a new link, so a mail server must not take it for a repeat.
    await writeTo(app, user, job.attempts > 1 ? app.random.uuid() : job.id, (language) => {
      const { heading, paragraphs, action } = TEXTS[language].numberLost;
      return { heading, paragraphs: paragraphs(phone), link: { label: action, url } };
    });
  }),
  handleJob(numberChangedJob, async (app, { userId }, job) => {
    const user = await readUser(app, userId);
    if (!user?.phone) return;
    const phone = formatPhone(user.phone);
    await writeTo(app, user, job.id, (language) => {
      const { heading, paragraphs } = TEXTS[language].numberChanged;
      return { heading, paragraphs: paragraphs(phone) };
    });
  }),
];
