import { screen } from '@testing-library/react-native';
import { buildPickedPhoto } from '../../../../test/services/createTestPhotoService';
import { fill, press, renderApp } from '../../../../test/renderApp';

async function openEditor(amountText: string) {
  const app = await renderApp();
  await press(/^Expenses/, 'tab');
  await press('Add expense');
  await fill('Amount', amountText);
  await fill('Description', ' Shoes ');
  return app;
}

describe('Add expense', () => {
  it('sends every field, with the amount in minor units', async () => {
    const { findRequest } = await openEditor('1.234,56');
    await press('Clothing', 'radio');
    await press(/^Child,/);
    await press('Leo', 'radio');
    await fill('Your share (%)', '70');
    await press('Save expense');
    expect(findRequest('POST /expenses').body).toMatchObject({
      description: 'Shoes',
      amountMinor: 123456,
      currency: 'GBP',
      category: 'clothing',
      childId: 'leo',
      date: '2027-01-09',
      splitPayerPct: 70,
    });
  });

  it('previews both shares', async () => {
    await openEditor('10.01');
    expect(screen.getByLabelText('Your share, 50%, £5.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sam’s share, 50%, £5.01')).toBeOnTheScreen();
  });

  it('names the cause of an invalid amount and sends nothing', async () => {
    const { findRequest } = await openEditor('0');
    await press('Save expense');
    expect(screen.getByText('The amount must be more than zero.')).toBeOnTheScreen();
    expect(findRequest('POST /expenses')).toBeUndefined();
  });

  it('checks the amount against the chosen currency', async () => {
    await openEditor('12.50');
    await press('Currency, GBP');
    await fill('Search', 'yen');
    await press('JPY', 'radio');
    await press('Save expense');
    expect(screen.getByText('JPY has no decimals. Enter a whole amount.')).toBeOnTheScreen();
  });

  it('queues the receipt under the id that the expense names', async () => {
    const { findRequest, services } = await openEditor('45');
    services.photos.pick.mockResolvedValue([buildPickedPhoto('receipt.jpg')]);
    await press('Camera');
    await press('Save expense');
    expect([...services.photos.files.keys()]).toEqual([
      `${findRequest('POST /expenses').body.receiptPhotoId}.jpg`,
    ]);
  });
});
