import { agreePattern, TEST_CHILD_PIN } from '../../server/dev/factories';
import { enterChildMode, PARENT_PIN, typePin } from '../support/childSteps';
import { expect, test } from '../support/fixtures';

const BLUE = 'rgb(29, 100, 216)';

test("shows the current house in the parent's colour, hides Messages and Expenses, and exits by the parent's PIN", async ({
  family,
  openPhone,
}) => {
  await agreePattern(family, '2027-01-04');
  const phone = await openPhone(family.sam);

  await enterChildMode(phone, 'Mia');
  await expect(phone.getByRole('heading', 'Tonight you’re at Mum’s house')).toBeVisible();
  expect(
    await phone.page.getByTestId('tonight-sky').evaluate((sky) => getComputedStyle(sky).backgroundImage),
  ).toContain(BLUE);
  await expect(phone.page.locator('body')).not.toContainText(/Messages|Expenses|Settings/);

  await phone.press('Exit child mode');
  await typePin(phone, TEST_CHILD_PIN);
  await expect(phone.getText('That’s not it. 4 tries left.')).toBeVisible();
  await typePin(phone, PARENT_PIN);
  await expect(phone.getByRole('tab', /^Messages/)).toBeVisible();
});
