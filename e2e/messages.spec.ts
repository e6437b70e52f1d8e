import { insertMessageHistory } from '../server/dev/insertMessageHistory';
import { expect, test } from './support/fixtures';

const RETRY_TEXT = 'Not sent — tap to retry';

test('keeps an offline message across a restart and sends it on retry', async ({ family, openPhone }) => {
  const phone = await openPhone(family.alex);
  await phone.openTab('Messages');
  await phone.setOffline(true);
  await phone.fill('Message Sam', 'See you at 6');
  await phone.press('Send');
  await expect(phone.getText(RETRY_TEXT)).toBeVisible();

  await phone.setOffline(false);
  await phone.restart();
  await phone.openTab('Messages');
  await phone.press(RETRY_TEXT);

  await expect(phone.getText(/· Sent$/)).toBeVisible();
  expect((await family.sam.api.call('GET', '/messages')).records).toMatchObject([{ body: 'See you at 6' }]);
});

test('creates no duplicate on a retry after a lost acknowledgement', async ({ family, openPhone }) => {
  const phone = await openPhone(family.alex);
  await phone.openTab('Messages');
  await phone.page.route('**/{sync,socket-tickets}*', (route) => route.abort());
  await phone.page.route('**/messages', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await phone.restart();
  await phone.openTab('Messages');
  await phone.fill('Message Sam', 'See you at 6');
  await phone.press('Send');
  await expect(phone.getText(RETRY_TEXT)).toBeVisible();
  expect((await family.sam.api.call('GET', '/messages')).records).toHaveLength(1);

  await phone.press(RETRY_TEXT);

  await expect(phone.getText(/^Sent$/)).toBeVisible();
  expect((await family.sam.api.call('GET', '/messages')).records).toHaveLength(1);
});

test('marks a message read only once the thread is open', async ({ family, openPhone }) => {
  await family.alex.api.create('/messages', { body: 'Hello' });
  const [alexPhone, samPhone] = [await openPhone(family.alex), await openPhone(family.sam)];
  await alexPhone.openTab('Messages');
  await expect(samPhone.getText('1 unread')).toBeVisible();
  await expect(alexPhone.getText(/· Sent$/)).toBeVisible();

  await samPhone.openTab('Messages');

  await expect(alexPhone.getText(/· Read$/)).toBeVisible();
  await expect(samPhone.getByRole('tab', 'Messages')).toBeVisible();
});

test('opens a thread of 50,000 without a request, and loads older pages on scroll', async ({
  family,
  server,
  openPhone,
}) => {
  await insertMessageHistory(server.databaseUrl, family, 50_000);
  const phone = await openPhone(family.alex);
  const pageUrls = [];
  phone.page.on('request', (request) => request.url().includes('/messages') && pageUrls.push(request.url()));
  await phone.openTab('Messages');
  await expect(phone.getText('Message 50000')).toBeVisible();
  expect(pageUrls).toEqual([]);

  await expect(async () => {
    await phone.page.getByTestId('thread').evaluate((list) => (list.scrollTop += list.clientHeight));
    expect(await phone.getText('Message 49895').count()).toBe(1);
  }).toPass({ intervals: [100], timeout: 20_000 });
});

test('attaches an expense card that the other parent can open', async ({ family, openPhone }) => {
  await family.alex.api.create('/expenses', {
    description: 'School shoes',
    amountMinor: 4500,
    currency: 'GBP',
    category: 'clothing',
    childId: family.leoId,
    date: '2027-01-08',
    splitPayerPct: 50,
    receiptPhotoId: null,
  });
  const [alexPhone, samPhone] = [await openPhone(family.alex), await openPhone(family.sam)];
  await alexPhone.openTab('Messages');
  await alexPhone.press('Attach an event or expense');
  await alexPhone.choose('Expenses');
  await alexPhone.press('School shoes');
  await alexPhone.fill('Message Sam', 'Done');
  await alexPhone.press('Send');

  await samPhone.openTab('Messages');
  await samPhone.press('Attached expense: School shoes');

  await expect(samPhone.getButton(/^Accept/)).toBeVisible();
});

test('scrolls to a search result late in a long day', async ({ family, openPhone }) => {
  for (let index = 0; index < 40; index++)
    await family.sam.api.create('/messages', { body: index === 30 ? 'The recorder' : `Note ${index}` });
  const phone = await openPhone(family.alex);
  await phone.openTab('Messages');
  await phone.press('Search messages');
  await phone.fill('Words to find', 'recorder');

  await phone.press(/: The recorder$/);

  await expect(phone.getButton('Sam: The recorder')).toBeInViewport();
});
