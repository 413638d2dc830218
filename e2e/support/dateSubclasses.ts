import type {BrowserContext} from '@playwright/test';

/**
 * Playwright's fake `Date` constructor returns a plain date even for a subclass,
 * which makes `TZDate` ignore its zone. Call this after `clock.install` and
 * before the page loads.
 */
export const restoreDateSubclasses = (context: BrowserContext) =>
  context.addInitScript(() => {
    window.Date = new Proxy(Date, {
      construct: (FakeDate, args, subclass) =>
        Object.setPrototypeOf(new FakeDate(...args), subclass.prototype),
    });
  });
