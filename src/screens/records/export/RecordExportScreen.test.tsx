import { act, screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../../test/renderApp';

const DOCUMENT = '<!doctype html>Zażółć 🙂\r\n';
const FILE_NAME = 'twinporch-record-2026-01-09-to-2027-01-09';

async function openExport(responders = {}) {
  const app = await renderApp({ responders: { 'POST /exports': () => ({ data: DOCUMENT }), ...responders } });
  await press('Settings');
  await press(/^Export records/);
  return app;
}

it('shows how much each section holds', async () => {
  await openExport({ 'GET /exports/counts': () => ({ data: { messages: 12, schedule: 1, expenses: 0 } }) });
  expect(screen.getByText('12 messages, with earlier versions')).toBeOnTheScreen();
});

it('requests the chosen period and sections', async () => {
  const { findRequest } = await openExport();
  await press('1 month', 'radio');
  await press('Schedule', 'checkbox');
  await press('Create record');
  expect(findRequest('POST /exports').body).toEqual({
    from: '2026-12-09',
    to: '2027-01-09',
    sections: ['messages', 'expenses'],
  });
});

it('needs at least one section', async () => {
  await openExport();
  for (const name of ['Messages', 'Schedule', 'Expenses']) await press(name, 'checkbox');
  expect(screen.getByRole('button', { name: 'Create record' })).toBeDisabled();
});

it('shows the progress of the download', async () => {
  const { session } = await openExport();
  const call = jest
    .spyOn(session.store.getState().family.scope.api, 'call')
    .mockReturnValue(new Promise(() => undefined));
  await press('Create record');
  act(() => call.mock.lastCall[1].transfer.onDownloadProgress({ progress: 0.4 }));
  expect(screen.getByRole('progressbar', { name: 'Creating your record' })).toHaveAccessibilityValue({
    now: 40,
  });
});

it('shares the original unchanged', async () => {
  const { services } = await openExport();
  await press('Create record');
  await press('Share the original');
  expect(services.files.shareContent).toHaveBeenCalledWith(DOCUMENT, {
    name: `${FILE_NAME}.html`,
    mimeType: 'text/html',
  });
});

it('shares a PDF copy of the same document', async () => {
  const { services } = await openExport();
  await press('Create record');
  await press('Share a PDF copy');
  expect(services.files.sharePdf).toHaveBeenCalledWith(DOCUMENT, `${FILE_NAME}-copy.pdf`);
});

it('asks for a shorter period when the file would be too large', async () => {
  await openExport({ 'POST /exports': () => ({ status: 422, data: '{"code":"export_too_large"}' }) });
  await press('Create record');
  expect(screen.getByText(/Choose a shorter period/)).toBeOnTheScreen();
});

it('shares the expenses as CSV', async () => {
  const { services } = await openExport();
  await press(/^Expenses as a spreadsheet/);
  expect(services.files.shareDownload).toHaveBeenCalledWith(
    expect.objectContaining({ uri: 'http://127.0.0.1/exports/expenses.csv' }),
    { name: 'twinporch-expenses.csv', mimeType: 'text/csv' },
  );
});
