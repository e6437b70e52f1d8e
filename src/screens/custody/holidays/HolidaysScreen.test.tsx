import { screen } from '@testing-library/react-native';
import { buildHolidayRule, buildPattern } from '../../../../test/factories';
import { press, renderApp } from '../../../../test/renderApp';

async function openHolidays(records = {}) {
  const app = await renderApp({ records: { patterns: [buildPattern('2027-01-04')], ...records } });
  await press('Calendar', 'tab');
  await press(/^Holidays/);
  return app;
}

it('previews the next three years of a template', async () => {
  await openHolidays();
  await press('Add a holiday');
  await press(/^Thanksgiving/);
  expect(
    screen.getAllByText(/^(24–27 Nov with Sam|22–25 Nov 2028 with you|21–24 Nov 2029 with Sam)$/),
  ).toHaveLength(3);
});

it('sends several holidays as one proposal', async () => {
  const { findRequest } = await openHolidays();
  await press('Add a holiday');
  await press(/^Easter/);
  await press('Add another holiday');
  await press(/^Mia’s birthday/);
  await press('Send to Sam');
  expect(findRequest('POST /holiday-rules').body.rules).toMatchObject([
    { name: 'Easter' },
    { name: 'Mia’s birthday', childIds: ['mia'] },
  ]);
});

it('proposes the end of a holiday', async () => {
  const { findRequest } = await openHolidays({
    holidayRules: [buildHolidayRule({ id: 'christmas' })],
  });
  await press('End Christmas');
  await press('Send to Sam');
  expect(findRequest('POST /holiday-rules/christmas/end')).toBeDefined();
});
