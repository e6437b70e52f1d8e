// Exports the iOS and Android bundles and builds the server, then checks what they contain.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';

const DEVELOPMENT_MARKERS = [
  'porch-light-on',
  'alex@example.com',
  'FakePushSender',
  'createBrowserServices',
  'seedDemoFamily',
];

const MAX_BUNDLE_BYTES = 3_300_000;
const ANDROID_PERMISSIONS =
  'INTERNET READ_CALENDAR READ_EXTERNAL_STORAGE SCHEDULE_EXACT_ALARM VIBRATE WRITE_CALENDAR WRITE_EXTERNAL_STORAGE';
const IOS_USAGE_KEYS =
  'NSCalendarsFullAccessUsageDescription NSCalendarsUsageDescription NSCameraUsageDescription NSPhotoLibraryUsageDescription';

function runCommand(command: string): string {
  return execSync(command, {
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.twinporch.example' },
    encoding: 'utf8',
  });
}

function listFiles(directory: string, extension: string): string[] {
  const names = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((name) =>
    name.endsWith(extension),
  );
  assert.ok(names.length > 0, `${directory} has no ${extension} file`);
  return names.map((name) => `${directory}/${name}`);
}

function assertNoDevelopmentMarker(path: string): void {
  const content = readFileSync(path, 'latin1');
  assert.deepEqual(
    DEVELOPMENT_MARKERS.filter((marker) => content.includes(marker)),
    [],
    `${path} contains development code`,
  );
}

function checkBundle(platform: string): void {
  const directory = `dist/_expo/static/js/${platform}`;
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(listFiles(directory, '.map')[0] as string, 'utf8'),
  );
  assert.ok(
    sources.some((source) => source.endsWith('/src/App.tsx')),
    `The ${platform} source map does not list src/App.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => /^\/?(dev|test|e2e|server)\//.test(source)),
    [],
    `The ${platform} bundle has development modules`,
  );

  const [bundlePath = ''] = listFiles(directory, '.hbc');
  assertNoDevelopmentMarker(bundlePath);
  const { size } = statSync(bundlePath);
  assert.ok(size <= MAX_BUNDLE_BYTES, `The ${platform} bundle has ${size} bytes, over ${MAX_BUNDLE_BYTES}`);
  console.log(`${platform}: ${size} bytes, ${sources.length} modules, none from dev/`);
}

/** The permissions that the configuration and its plugins add to the native projects. */
function checkPermissions(): void {
  const { android, ios } = JSON.parse(runCommand('npm run --silent expo -- config --type introspect --json'))
    ._internal.modResults;
  const permissions: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
  const names = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.split('.').at(-1));
  assert.equal(names.sort().join(' '), ANDROID_PERMISSIONS);
  assert.equal(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort()
      .join(' '),
    IOS_USAGE_KEYS,
  );
  assert.equal(android.manifest.manifest.application[0].$['android:allowBackup'], 'false');
}

checkPermissions();

runCommand('npm run --silent expo -- export --platform ios --platform android --source-maps');
['ios', 'android'].forEach(checkBundle);

runCommand('npm run --silent build --prefix server');
listFiles('server/dist', '.js').forEach(assertNoDevelopmentMarker);
console.log('server: built, with nothing from dev/');
