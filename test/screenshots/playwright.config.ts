import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';
import { ROOT } from '../../scripts/gateways';

export default defineConfig(base, {
  testDir: '.',
  outputDir: `${ROOT}/.run/screenshot-results`,
  timeout: 600_000,
});
