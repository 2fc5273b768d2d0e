const { launchOptions } = require('./scripts/chromium');

module.exports = {
  testDir: 'e2e',
  fullyParallel: true,
  workers: '75%',
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: 'http://localhost:8137',
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'UTC',
    launchOptions: launchOptions(),
  },
  webServer: { command: 'npx sirv dist --port 8137 --quiet', port: 8137 },
};
