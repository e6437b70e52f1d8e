// Starts the development server and the app. With --phone, both listen on the local network.
import { networkInterfaces } from 'node:os';
import { concurrently } from 'concurrently';

function getLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error('No network interface has an external IPv4 address');
  return address;
}

const isForPhone = process.argv.includes('--phone');
const host = isForPhone ? getLanAddress() : 'localhost';
const apiUrl = `http://${host}:3000`;

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'npm run --silent dev --prefix server',
      env: isForPhone ? { HOST: '0.0.0.0', PUBLIC_URL: apiUrl, APP_LINK_URL: `exp://${host}:8081/--/` } : {},
    },
    {
      name: 'app',
      command: `expo start dev --port 8081 ${isForPhone ? '' : '--localhost'}`,
      raw: isForPhone,
      env: {
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        BROWSER: 'none',
        ...(isForPhone ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
      },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
result.catch(() => (process.exitCode = 1));
