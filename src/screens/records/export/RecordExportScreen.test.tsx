import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../test/createTestServices';
import { britishLocale } from '../../../../test/factories';
import { press, renderApp } from '../../../../test/renderApp';

const DOCUMENT = '<!doctype html>Zażółć 🙂\r\n';
const FILE_NAME = 'twinporch-record-2026-01-09-to-2027-01-09';

async function openExport(responders = {}, services?) {
  const app = await renderApp({
    services,
    responders: { 'POST /exports': () => ({ data: DOCUMENT }), ...responders },
  });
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

async function startExport() {
  const { session } = await openExport();
  const call = jest
    .spyOn(session.store.getState().family.scope.api, 'call')
    .mockReturnValue(new Promise(() => undefined));
  await press('Create record');
  return call.mock.lastCall[1].transfer;
}

it('shows a spinner and no empty bar while the server renders', async () => {
  await startExport();
  expect(screen.getByLabelText('Creating your record')).not.toHaveAccessibilityValue({ now: 0 });
});

it('shows the progress of the download', async () => {
  const { onDownloadProgress } = await startExport();
  act(() => onDownloadProgress({ progress: 0.4 }));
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

describe('the CSV', () => {
  const encodeText = (text: string) => Uint8Array.from(Buffer.from(text));

  async function shareCsv(respond, services?) {
    const app = await openExport({ 'GET /exports/expenses.csv': respond }, services);
    await press(/^Expenses as a spreadsheet/);
    return app;
  }

  it('is shared byte for byte', async () => {
    const csv = encodeText('\uFEFFDate,Description\r\n');
    const { services } = await shareCsv(() => ({ data: csv.buffer }));
    expect(services.files.shareContent).toHaveBeenCalledWith(csv, {
      name: 'twinporch-expenses.csv',
      mimeType: 'text/csv',
    });
  });

  it("is requested with the phone's decimal separator", async () => {
    const respond = jest.fn(() => ({ data: new ArrayBuffer(0) }));
    await shareCsv(respond, {
      ...createTestServices(),
      getLocale: () => ({ ...britishLocale, decimalSeparator: ',' }),
    });
    expect(respond).toHaveBeenCalledWith(expect.objectContaining({ query: { decimalSeparator: ',' } }));
  });

  it("shows the server's reason for a refusal", async () => {
    await shareCsv(() => ({ status: 429, data: encodeText('{"code":"rate_limited"}').buffer }));
    expect(screen.getByText(/^Too many tries/)).toBeOnTheScreen();
  });
});
