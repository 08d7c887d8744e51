import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

export default defineConfig(baseConfig, { testDir: '.', workers: 1, timeout: 300_000 });
