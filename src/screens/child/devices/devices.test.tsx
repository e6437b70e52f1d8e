import { screen } from '@testing-library/react-native';
import { miaIdentity } from '../../../../test/childFactories';
import { NOW } from '../../../../test/factories';
import { advanceTime, fill, press, renderApp } from '../../../../test/renderApp';

const tablet = { id: 'tablet', childId: 'mia', deviceName: 'Tablet', pairedBy: 'B', createdAt: NOW };

async function openDevices(responders) {
  await renderApp({ responders });
  await press(/^Family/, 'tab');
  await press(/^Devices/);
}

describe('ChildDevicesScreen', () => {
  const createCode = () => ({ data: { code: 'ACDEFGHJ', expiresAt: '2027-01-09T09:10:00.000Z' } });

  it('shows a code, and then the device that used it', async () => {
    const records = [];
    await openDevices({
      'GET /child-devices': () => ({ data: { records: [...records] } }),
      'POST /pairing-codes': createCode,
    });
    await press('Pair a device');
    expect(screen.getByText('ACDE FGHJ')).toBeOnTheScreen();
    records.push(tablet);
    await advanceTime(2000);
    await advanceTime();
    expect(screen.getByText('Paired by Sam today')).toBeOnTheScreen();
  });

  it('hides an expired code', async () => {
    await openDevices({
      'GET /child-devices': () => ({ data: { records: [] } }),
      'POST /pairing-codes': createCode,
    });
    await press('Pair a device');
    jest.setSystemTime(new Date('2027-01-09T09:10:00Z'));
    await advanceTime(60_000);
    expect(screen.getByText('That code has expired.')).toBeOnTheScreen();
  });

  it('unpairs a device after a confirmation', async () => {
    const records = [tablet];
    await openDevices({
      'GET /child-devices': () => ({ data: { records: [...records] } }),
      'DELETE /child-devices/tablet': () => ({ status: 204, data: records.pop() }),
    });
    await press('Unpair Tablet');
    await press('Unpair');
    expect(screen.getByText('No devices yet — pair Mia’s phone or tablet')).toBeOnTheScreen();
  });

  it('offers a retry when the server cannot be reached', async () => {
    await openDevices({});
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('PairDeviceScreen', () => {
  it.each([
    [{ data: { token: 'token', identity: miaIdentity } }, 'Hi Mia!'],
    [{ status: 404, data: { code: 'pairing_code_not_valid', field: 'code' } }, /^That code didn’t work/],
  ])('after %j shows %s', async (response, expectedText) => {
    await renderApp({ identity: null, responders: { 'POST /auth/pair': () => response } });
    await press('I’m a child');
    await fill('Your code', 'acde fghj');
    await press('Open my view');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
