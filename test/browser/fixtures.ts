import { test as base, expect } from '@playwright/test';

export { expect };

interface Watch {
  /** Requests to any other origin. Each is stopped before it leaves the browser. */
  outsideRequests: string[];
  /** Uncaught errors, and errors written to the console. */
  errors: string[];
}

/** Every browser test fails on an outside request or an error. One that expects them clears them. */
export const test = base.extend<{ watch: Watch }>({
  watch: [
    async ({ context, baseURL }, run) => {
      const watch: Watch = { outsideRequests: [], errors: [] };
      const isOutside = (url: URL) => url.host !== '' && url.host !== new URL(baseURL!).host;

      await context.route(isOutside, (route) => {
        watch.outsideRequests.push(route.request().url());
        return route.abort();
      });
      // No socket is connected, so saving a file does not reload a page under test either.
      await context.routeWebSocket(/./, (socket) => {
        if (isOutside(new URL(socket.url()))) watch.outsideRequests.push(socket.url());
      });
      context.on('weberror', (failure) => watch.errors.push(String(failure.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error') watch.errors.push(message.text());
      });

      await run(watch);
      expect(watch).toEqual({ outsideRequests: [], errors: [] });
    },
    { auto: true },
  ],
});
