import { pairChildPhone } from './support/childSteps';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

async function setMonthlyWeekends(phone: Phone) {
  await phone.press('Set pattern');
  await phone.press('More patterns');
  await phone.choose('Monthly weekends');
  await expect(phone.getButton('Weekends with, Sam')).toBeVisible();
  await phone.press('Send to Sam');
}

async function addHolidays(phone: Phone) {
  await phone.press('Add to the calendar');
  await phone.press(/^Holidays, Christmas/);
  await phone.press(/^Thanksgiving/);
  await phone.press('Add another holiday');
  await phone.press(/^Christmas/);
  await phone.press(/^Day, /);
  await phone.choose('20');
  await phone.press('Starts: increase');
  for (let nightCount = 2; nightCount < 8; nightCount++) await phone.press('Nights: increase');
  await phone.press(/^Even years/);
  await phone.choose('Sam');
  await phone.press(/^Odd years/);
  await phone.choose('You');
  await phone.fill('End time', '12:00');
  await phone.press('Send to Sam');
}

async function addSummer(phone: Phone) {
  await phone.press('Override');
  for (let month = 1; month < 7; month++) await phone.press('Next month');
  await phone.getDay('Thursday 1 July').last().click();
  await phone.getDay('Saturday 31 July').last().click();
  await phone.press(/^Staying with/);
  await phone.choose('Sam');
  await phone.press('More options');
  await phone.fill('Name (optional)', 'Summer');
  await phone.press('Send to Sam');
}

// Dad is Sam. The family is in London, so summer times are an hour ahead of UTC.
const boundaries = [
  ['2027-01-14T19:00:00Z', 'the Thursday before a third weekend', 'Tonight you’re at Mum’s house'],
  [
    '2027-01-15T17:59:00Z',
    'a third weekend before its handover',
    'Now at Mum’s. Tonight you’re at Dad’s house',
  ],
  ['2027-01-17T17:59:00Z', 'its Sunday before the handover', 'Now at Dad’s. Tonight you’re at Mum’s house'],
  ['2027-01-22T19:00:00Z', 'a fourth weekend', 'Tonight you’re at Mum’s house'],
  ['2027-01-29T18:00:00Z', 'a fifth weekend', 'Tonight you’re at Dad’s house'],
  ['2027-02-05T18:00:00Z', 'the first weekend after it', 'Tonight you’re at Dad’s house'],
  ['2027-06-30T19:00:00Z', 'the night before July', 'Tonight you’re at Mum’s house'],
  ['2027-07-01T17:00:00Z', '1 July', 'Tonight you’re at Dad’s house'],
  ['2027-07-31T19:00:00Z', '31 July', 'Tonight you’re at Dad’s house'],
  ['2027-08-01T17:00:00Z', '1 August', 'Tonight you’re at Mum’s house'],
  ['2027-11-25T12:00:00Z', 'Thanksgiving in an odd year', 'Tonight you’re at Dad’s house'],
  ['2027-12-25T12:00:00Z', 'Christmas in an odd year', 'Tonight you’re at Mum’s house'],
  ['2028-11-23T12:00:00Z', 'Thanksgiving in an even year', 'Tonight you’re at Mum’s house'],
  ['2028-12-19T19:00:00Z', '19 December in an even year', 'Tonight you’re at Mum’s house'],
  ['2028-12-20T18:00:00Z', '20 December in an even year', 'Tonight you’re at Dad’s house'],
  ['2028-12-28T11:59:00Z', 'just before noon on 28 December', 'Now at Dad’s. Tonight you’re at Mum’s house'],
  ['2028-12-28T12:00:00Z', 'noon on 28 December', 'Tonight you’re at Mum’s house'],
] as const;

test("shows a court order, entered through the screens, on the child's dashboard", async ({
  server,
  family,
  openPhone,
}) => {
  const [alexPhone, samPhone] = [await openPhone(family.alex), await openPhone(family.sam)];
  await alexPhone.openTab('Calendar');
  for (const propose of [setMonthlyWeekends, addHolidays, addSummer]) {
    await propose(alexPhone);
    await samPhone.press('Accept');
    await expect(samPhone.getText('Proposed')).toHaveCount(0);
  }

  const childPhone = await pairChildPhone(await openPhone(), family.alex, family.miaId);
  for (const [instant, name, expectedText] of boundaries) {
    await server.setClock(instant);
    await Promise.all([childPhone.page.waitForResponse(/\/sync/), childPhone.restart()]);
    await expect(childPhone.getByRole('heading', /^Tonight/).locator('..'), name).toHaveText(expectedText, {
      useInnerText: true,
    });
  }
});
