import { execSync } from 'node:child_process';

const disabledFeatures = [
  // Every context would load the address bar's pages, which costs more CPU time than starting the app.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The flag replaces Playwright's list. These of its entries keep Chromium stable and off the network.
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const launchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser').toString().trim(),
  args: [`--disable-features=${disabledFeatures}`],
};
