import { test as base, expect } from '@playwright/test';

import { stallWorkers, trackDatabase } from './workers';

export { expect };

interface Watch {
  /** Requests to any other origin. Each is stopped before it leaves the browser. */
  outsideRequests: string[];
  /** Uncaught errors, and errors written to the console. */
  errors: string[];
}

/** Runs in each page, and spares it work that no test looks at. React's warnings are not touched. */
export function spareThePage() {
  // With these, React's development build describes every element and render to DevTools.
  for (const name of ['createTask', 'timeStamp']) Reflect.deleteProperty(console, name);
  // Without a graphics chip, a blur or an endless animation costs more than the app's own work.
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`
    * { backdrop-filter: none !important }
    [role='progressbar'] * { animation: none !important }`);
  document.adoptedStyleSheets.push(sheet);
  const { animate } = Element.prototype;
  Element.prototype.animate = function (...values) {
    const animation = animate.apply(this, values);
    if (animation.effect?.getTiming().iterations === Infinity) animation.cancel();
    return animation;
  };
}

/** Every browser test fails on an outside request or an error. One that expects them clears them. */
export const test = base.extend<{ watch: Watch }>({
  // The server would compress its 12 MB bundle again for each page.
  extraHTTPHeaders: { 'Accept-Encoding': 'identity' },

  watch: [
    async ({ context, baseURL }, run) => {
      const watch: Watch = { outsideRequests: [], errors: [] };
      const isOutside = (url: URL) => url.host !== '' && url.host !== new URL(baseURL!).host;

      await context.addInitScript(spareThePage);
      if (process.env.DECKLE_STALLS) await context.addInitScript(stallWorkers);
      await context.addInitScript(trackDatabase);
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
