import { findChromium } from '../../desktop/launch/findChromium';

/** With no installed browser, Playwright uses the one that `npm test` had it download. */
export const launchOptions = {
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream'],
};

// For `test.use(PHONE)`, or for a context of your own. Tests run at DESKTOP unless they say so.
export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const TABLET = { viewport: { width: 820, height: 1180 }, hasTouch: true, isMobile: true };
export const DESKTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false };
