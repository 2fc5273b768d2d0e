const { test: base, expect } = require('@playwright/test');
const { App } = require('./App');

const test = base.extend({
  // Any error, or any request that leaves the app's own files, fails the test.
  app: async ({ page, baseURL }, run) => {
    const app = Object.assign(new App(page), { faults: [] });
    page.on('console', (line) => line.type() === 'error' && app.faults.push(line.text()));
    page.on('pageerror', (error) => app.faults.push(error.message));
    page.on('request', (request) => {
      const { origin, search } = new URL(request.url());
      if (origin !== baseURL || search !== '') app.faults.push(request.url());
    });
    await run(app);
    expect(app.faults).toEqual([]);
  },
});

module.exports = { expect, test };
