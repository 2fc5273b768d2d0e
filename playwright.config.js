const { launchOptions } = require('./scripts/chromium');

module.exports = {
  testDir: 'e2e',
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: 'http://localhost:8137',
    viewport: { width: 390, height: 844 },
    launchOptions: launchOptions(),
  },
  webServer: { command: 'npx sirv dist --port 8137 --quiet', port: 8137 },
};
