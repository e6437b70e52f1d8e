import { screen } from '@testing-library/react-native';
import { buildPattern } from '../../../../test/factories';
import { press, renderApp } from '../../../../test/renderApp';

async function openFridgeCalendar() {
  const app = await renderApp({ records: { patterns: [buildPattern('2027-01-04')] } });
  await press(/^Calendar/, 'tab');
  await press(/^Fridge calendar/);
  return app;
}

it('prints the chosen child and month', async () => {
  const { services } = await openFridgeCalendar();
  await press('Leo', 'radio');
  await press('Next month');
  await press('Print');
  expect(services.files.print).toHaveBeenCalledWith(
    expect.stringContaining('February 2027</h1><p>Where <bdi>Leo</bdi>'),
  );
});

it('shares the page as a PDF', async () => {
  const { services } = await openFridgeCalendar();
  await press('Share PDF');
  expect(services.files.sharePdf).toHaveBeenCalledWith(
    expect.stringContaining('January 2027'),
    'twinporch-2027-01.pdf',
  );
});

it('explains a month without a schedule', async () => {
  await openFridgeCalendar();
  await press('Previous month');
  expect(screen.getByText(/^Mia has no schedule in this month/)).toBeOnTheScreen();
});

it('does not print an old month whose events could not be loaded', async () => {
  await openFridgeCalendar();
  for (let index = 0; index < 3; index++) await press('Previous month');
  expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
});
