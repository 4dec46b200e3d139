import { appendFile, mkdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Locator, Page } from '@playwright/test';
import type { Language } from '@river-ferry/contract/fields';
import { globSync } from 'tinyglobby';
import { ROOT } from '../../scripts/support/commands.ts';
import type { AppName, Demo } from '../support/demo.ts';
import type { Person, PersonOptions } from '../support/person.ts';
import type { Camera } from '../support/qr.ts';
import { pierNamed } from '../support/taxi.ts';
import { accessibilityFaults, expect } from '../support/test.ts';
import { findBlemishes, scrollLongest } from './inspect.ts';
import { type Phrase, type Say, wordsOf } from './words.ts';

/** Such as `ru-dark-320`, or `en-light-390-large` for 200 % text. */
export type Look = string;
type Role = Parameters<Page['getByRole']>[0];

const LOOK = /^(en|ru)-(light|dark)-(\d+)(-large)?$/;
const VISITED = 'visited.txt';
const folderOf = (look: Look): string => join(ROOT, '.cache', 'tour', look);

/** Someone on the tour, who finds controls by their English words whatever the language. */
export interface Visitor extends Person {
  say: Say;
  /** The last one, since a dialog comes after the screen that it covers. */
  find(role: Role, name: Phrase): Locator;
  press(name: Phrase, role?: Role): Promise<void>;
  /** Presses a button that asks first, and then its dialog's answer. */
  confirm(name: Phrase, answer?: Phrase): Promise<void>;
  fill(label: Phrase, text: string): Promise<void>;
  see(text: Phrase): Promise<void>;
  /** Once the text shows, checks the screen and takes its picture. */
  stop(name: string, text?: Phrase): Promise<void>;
}

export interface Tour {
  demo: Demo;
  camera: Camera;
  language: Language;
  open(app: AppName, options?: PersonOptions): Promise<Visitor>;
  /** The pier's name in the tour's language. */
  pier(nameEn: string): RegExp;
}

interface Stage extends Pick<Tour, 'demo' | 'camera'> {
  open(app: AppName, options?: PersonOptions): Promise<Person>;
}

/** Each as "app /path", over all the days that have been toured in this look. */
export async function visitedScreens(look: Look): Promise<string[]> {
  const lists = globSync(`*/${VISITED}`, { cwd: folderOf(look), absolute: true });
  return (await Promise.all(lists.map((list) => readFile(list, 'utf8')))).join('').split('\n');
}

/** Changes the browser's own setting, which the apps follow as they do a phone's. */
async function doubleFontSize(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.reload();
}

export async function startTour({ open, ...stage }: Stage, look: Look, day: string): Promise<Tour> {
  const parts = LOOK.exec(look);
  if (!parts) throw new Error(`"${look}" is no look. Write it like ru-dark-320 or en-light-390-large.`);
  const [language, theme] = [parts[1] as Language, parts[2] as 'light' | 'dark'];
  const [width, isLarge] = [Number(parts[3]), Boolean(parts[4])];
  const isSmall = width < 360;
  const folder = join(folderOf(look), day);
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  let stops = 0;

  async function record(app: AppName, page: Page, name: string): Promise<void> {
    stops += 1;
    const picture = join(folder, `${String(stops).padStart(2, '0')}-${app}-${name}`);
    const isPhone = app !== 'office';
    await expect(page.locator('[role=progressbar]:not([aria-valuenow], [aria-valuemax]):visible')).toHaveCount(0);
    // Sheets, toasts and the map's camera take this long to come to rest.
    await page.waitForTimeout(600);

    await page.screenshot({ path: `${picture}.png`, fullPage: !isPhone });
    const faults = [...(await page.evaluate(findBlemishes)), ...(await accessibilityFaults(page))];
    expect.soft(faults, `${app}: ${name}`).toEqual([]);
    if (isPhone && (await page.evaluate(scrollLongest, true))) {
      await page.screenshot({ path: `${picture}_end.png` });
      await page.evaluate(scrollLongest, false);
    }
    await appendFile(join(folder, VISITED), `${app} ${new URL(page.url()).pathname}\n`);
  }

  async function visit(app: AppName, options?: PersonOptions): Promise<Visitor> {
    // The back office is for a desk or a tablet.
    const desk = isSmall ? { width: 820, height: 1000 } : { width: 1280, height: 800 };
    const viewport = app === 'office' ? desk : { width, height: isSmall ? 640 : 844 };
    const person = await open(app, { language, theme, viewport, ...options });
    const { page } = person;
    if (isLarge && app !== 'office') await doubleFontSize(page);
    const say = await wordsOf(app === 'office' ? 'office' : 'mobile', language);
    const find: Visitor['find'] = (role, name) => page.getByRole(role, { name: say(name) }).last();
    const labelled = (words: RegExp): Locator => page.getByText(words).or(page.getByLabel(words));
    const see: Visitor['see'] = (text) => expect(labelled(say(text)).filter({ visible: true })).not.toHaveCount(0);
    return {
      ...person,
      say,
      find,
      see,
      press: (name, role = 'button') => find(role, name).click(),
      fill: (label, text) => find('textbox', label).fill(text),
      async confirm(name, answer = name) {
        await find('button', name).click();
        await page
          .getByRole('dialog')
          .getByRole('button', { name: say(answer) })
          .click();
        await expect(page.getByRole('dialog')).toHaveCount(0);
      },
      async stop(name, text) {
        if (text) await see(text);
        await record(app, page, name);
      },
    };
  }

  const pier: Tour['pier'] = (nameEn) => new RegExp(language === 'ru' ? pierNamed(nameEn).name : nameEn);
  return { ...stage, language, open: visit, pier };
}
