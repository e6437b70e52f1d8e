import { addPackingItems } from '../server/dev/childFactories';
import { agreePattern } from '../server/dev/factories';
import { enterChildMode, pairChildPhone } from './support/childSteps';
import { expect, test } from './support/fixtures';

test('stays in child mode through a restart with the server down, a link and the back button', async ({
  server,
  family,
  openPhone,
}) => {
  const phone = await openPhone(family.alex);
  await enterChildMode(phone);
  const greeting = phone.getByRole('heading', 'Hi Mia!');

  await phone.page.goto(`${server.url}/sign-in?token=token`);
  await expect(greeting).toBeVisible();
  await phone.page.goBack();
  await expect(greeting).toBeVisible();
  await phone.setServerDown(true);
  await phone.restart();
  await expect(greeting).toBeVisible();
  await expect(phone.getText(/^No internet/)).toBeVisible();
});

test("keeps a child's offline tick and a parent's new item on the same list", async ({
  family,
  openPhone,
}) => {
  const { alex, miaId } = family;
  const list = { childId: miaId, date: '2027-01-11' };
  await agreePattern(family, '2027-01-04');
  await addPackingItems(alex, list, ['Bunny']);
  const phone = await pairChildPhone(await openPhone(), alex, miaId);

  await phone.setOffline(true);
  await phone.getByRole('checkbox', 'Bunny').click();
  await addPackingItems(alex, list, ['Coat']);
  await phone.setOffline(false);

  await expect(phone.getByRole('checkbox', 'Coat')).toBeVisible();
  await expect
    .poll(async () => (await alex.api.call('GET', `/packing-lists/${miaId}/${list.date}`)).items)
    .toMatchObject([{ text: 'Bunny', packed: true }, { text: 'Coat' }]);
});

test('wipes a device that the other parent unpairs', async ({ family, openPhone }) => {
  const miaPhone = await pairChildPhone(await openPhone(), family.alex, family.miaId);
  const readStorage = () => miaPhone.page.evaluate(() => JSON.stringify({ ...localStorage }));
  await expect.poll(readStorage).toContain('Oak Family');

  const samPhone = await openPhone(family.sam);
  await samPhone.openTab('Family');
  await samPhone.press(/^Devices/);
  await samPhone.press('Unpair Browser preview');
  await samPhone.press('Unpair');

  await expect(miaPhone.getText(/no longer has access/)).toBeVisible();
  expect(await readStorage()).toBe('{}');
});

test("keeps a child's touch targets at 56 pt on a 320 pt phone", async ({ family, openPhone }) => {
  await agreePattern(family, '2027-01-04');
  await addPackingItems(family.alex, { childId: family.miaId, date: '2027-01-11' }, ['Bunny']);
  const phone = await openPhone(family.alex, { viewport: { width: 320, height: 640 } });
  await enterChildMode(phone);

  const smallControlLabels = await phone
    .getByRole('button')
    .or(phone.getByRole('checkbox'))
    .evaluateAll((controls: HTMLElement[]) =>
      controls
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 56)
        .map((control) => control.ariaLabel),
    );

  expect(smallControlLabels).toEqual([]);
});
