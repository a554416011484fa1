const { test: baseTest, expect } = require('@playwright/test');
const { createAppDriver } = require('./app');

// Reanimated's development build logs this whenever the system setting is on.
const REDUCED_MOTION_NOTICE = '[Reanimated] Reduced motion setting is enabled';

/** Adds the `app` driver. Any warning, error or external request in the browser fails the test. */
const test = baseTest.extend({
  app: async ({ page, context, baseURL }, runTest) => {
    const problems = [];
    context.on('weberror', (webError) => problems.push(webError.error().stack));
    context.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !message.text().startsWith(REDUCED_MOTION_NOTICE))
        problems.push(message.text());
    });
    await context.route(
      (url) => url.protocol.startsWith('http') && url.origin !== baseURL,
      (route) => {
        problems.push(`External request to ${route.request().url()}`);
        return route.abort();
      }
    );

    await runTest(createAppDriver(page));
    expect(problems).toEqual([]);
  }
});

module.exports = { test, expect };
