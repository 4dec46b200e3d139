import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { chromiumOptions } from './chromium.ts';
import { type AppName, type Demo, type DemoOptions, startDemo } from './demo.ts';
import { openPerson, type Person, type PersonOptions } from './person.ts';
import { type Camera, fakeCamera } from './qr.ts';

export { adultTraveller, newPhone, signIn } from './account.ts';
export { readQr } from './qr.ts';
export { expect };

interface TestFixtures {
  /** Set with `test.use({ demoOptions: { … } })`. */
  demoOptions: DemoOptions;
  /** A server of the test's own. */
  demo: Demo;
  /** Opens an app on a new device. */
  open(app: AppName, options?: PersonOptions): Promise<Person>;
  /** Seen by every device in the test. */
  camera: Camera;
}

interface WorkerFixtures {
  cameraFeed: { file: string; camera: Camera };
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  cameraFeed: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'river-ferry-camera-'));
      const file = join(folder, 'camera.y4m');
      await use({ file, camera: fakeCamera(file) });
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: ({ cameraFeed }, use) => use(chromiumOptions(cameraFeed.file)),

  camera: async ({ cameraFeed }, use) => {
    await use(cameraFeed.camera);
    cameraFeed.camera.clear();
  },

  demoOptions: [{}, { option: true }],

  demo: async ({ demoOptions }, use, testInfo) => {
    const demo = await startDemo(demoOptions);
    await use(demo);
    if (testInfo.status !== testInfo.expectedStatus) await testInfo.attach('server log', { body: demo.output() });
    await demo.stop();
  },

  open: async ({ browser, demo }, use) => {
    const people: Person[] = [];
    await use(async (app, options) => {
      const person = await openPerson(browser, app, demo.urls[app], options);
      people.push(person);
      return person;
    });
    for (const person of people) await person.leave();
    expect(people.flatMap((person) => person.faults)).toEqual([]);
  },
});

/** Everything that axe finds against WCAG 2.2 AA on the page as it stands. */
export async function accessibilityFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  return violations.flatMap(({ help, nodes }) => nodes.map(({ html }) => `${help}: ${html}`));
}

/** Looks again if it must, since a toast that is fading in has no contrast yet. */
export async function expectAccessible(page: Page): Promise<void> {
  await expect.poll(() => accessibilityFaults(page), { timeout: 60_000 }).toEqual([]);
}
