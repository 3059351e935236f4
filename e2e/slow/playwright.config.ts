import { defineConfig } from '@playwright/test';
import shared from '../../playwright.config';

// Checks that take minutes, and so stay out of `npm test`.
export default defineConfig(shared, {
  testDir: '.',
  testMatch: '*.check.ts',
  outputDir: '../../test-results',
  timeout: 30 * 60_000,
  workers: 1,
});
