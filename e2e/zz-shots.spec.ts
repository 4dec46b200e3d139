import { keepOnVoyage } from '@river-ferry/contract/office/keeps';
import { randomUUID } from 'node:crypto';
import { signInOnScreen } from './support/screens.ts';
import { adultTraveller, expect, signIn, test } from './support/test.ts';
for (const [language, theme, width, height] of [['en','light',390,844],['ru','dark',320,640]] as const)
test(`shots ${language}`, async ({ demo, open, camera }) => {
  test.setTimeout(200000);
  const passenger = await signIn(demo);
  const j = { date: '2027-06-01', to: 'Yaroslavl' };
  const document = { type: 'birth_cert', number: 'IV-АБ 123456', fullName: 'Пробная Мария Петровна', birthDate: '2018-01-01' };
  const { tickets, trip } = await passenger.buy({ ...j, travellers: [{ fareType: 'child', document }, adultTraveller('Пробный Пётр Иванович'), adultTraveller('Test Traveller')] });
  const other = await passenger.buy({ ...j, from: 'Chkalovsk' });
  const crew = await signIn(demo, demo.accounts.crew);
  await (await signIn(demo, demo.accounts.operator)).api(keepOnVoyage, {params: trip, body: {clientId: randomUUID(), userId: crew.user.id, from: 0, to: 6, count: 4}});
  const { page, goOffline } = await open('captain', { language, theme, viewport: { width, height } });
  let n = 0;
  const shot = async () => { await page.waitForTimeout(700); await page.screenshot({ path: `/tmp/boarding-shots/${language}-${String(n++).padStart(2,'0')}.png` }); };
  const press = (name) => page.getByRole('button', { name }).last().click();
  await signInOnScreen(page, demo, demo.accounts.crew);
  await page.getByText(/List saved|Список загр/).first().waitFor(); await shot();
  await page.goto('/trip/'+trip.id); await page.getByText(/4 places kept|За вами 4/).waitFor(); await shot();
  await press(/Start boarding|Начать посадку/); await shot(); await press(/Start boarding|Начать посадку/);
  await page.waitForTimeout(3000);
  await press(/Scan tickets|Проверить билеты/); await page.waitForTimeout(2000); await shot();
  camera.show(tickets[0].qr); await expect(page.getByRole('alert').last()).toContainText(/Accepted|Принят/); await shot();
  camera.show(other.tickets[0].qr); await expect(page.getByRole('alert').last()).toContainText(/Wrong|Другой/); await shot(); camera.clear();
  await press(/Next passenger|Следующий/); await press(/Find by|По имени/); await shot(); await press(/Close|Закрыть/);
  await press(/Back|Назад/); await goOffline(); await press(/Sell aboard|Продажа на борту/);
  await page.getByRole('radio').nth(1).click(); await shot();
  await press(/Take|Принять/); await shot();
  await press(/Done|Готово/); await page.getByRole('textbox').last().scrollIntoViewIfNeeded(); await shot();
});
import { signInToOffice } from './support/office.ts';
import { listLines } from '@river-ferry/contract/office/lines';
for (const [language, theme, width] of [['en','light',1280],['ru','dark',1280]] as const)
test(`desk ${language}`, async ({ demo, open }) => {
  const { page } = await open('office', { language, theme, viewport: { width, height: 800 } });
  await page.evaluate(() => { window.print = () => {}; });
  let n = 0;
  const shot = async () => { await page.waitForTimeout(900); await page.screenshot({ path: `/tmp/boarding-shots/o-${language}-${n++}.png` }); };
  await signInToOffice(page, demo, demo.accounts.operator);
  await page.getByRole('link', {name: /Ticket window|Касса/}).click();
  await page.getByRole('spinbutton').nth(1).fill('1');
  await page.getByRole('textbox', {name: /Cash received|Получено/}).fill('5000');
  await page.keyboard.press('Enter'); await page.getByRole('dialog').waitFor(); await shot();
  await page.keyboard.press('Enter');
  await page.getByRole('combobox', {name: /Printer|Принтер/}).selectOption(language === 'en' ? 'a4' : 'roll');
  await page.pdf({path: `/tmp/boarding-shots/p-${language}.pdf`, preferCSSPageSize: true});
  if (language === 'ru') await page.getByRole('checkbox').first().check();
  await page.keyboard.press('F2'); await shot();
  if (language === 'ru') { await page.setViewportSize({width: 390, height: 1600}); await shot(); await page.setViewportSize({width, height: 800}); }
  await page.getByRole('link', {name: /Shifts|Смены/}).click(); await page.getByRole('button', {name: /Close shift|Закрыть смену/}).waitFor(); await page.waitForTimeout(1000);
  if (language === 'en') { await page.getByRole('button', {name: /Close shift/}).click(); await page.keyboard.type('100'); await shot();
    const op = await signIn(demo, demo.accounts.operator); const {items} = await op.api(listLines);
    if (items[0]) { await page.goto('/lines/'+items[0].id); await page.getByRole('button', {name: 'Keep places'}).click(); await shot(); await page.getByRole('dialog').getByRole('button', {name: 'Keep places'}).click(); await page.getByRole('button', {name:'Take back'}).scrollIntoViewIfNeeded(); await shot(); }
  } else await shot();
});
