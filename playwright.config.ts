import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const port = Number(process.env.PREVIEW_PORT ?? 8099);
const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser || command -v google-chrome')
    .toString()
    .trim();

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

const screenshotProjects = Object.entries(VIEWPORTS).flatMap(([name, viewport]) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    name: `screenshots-${name}-${colorScheme}`,
    testDir: 'e2e/screenshots',
    testMatch: '*.screens.ts',
    use: { viewport, colorScheme, deviceScaleFactor: name === 'tablet' ? 1 : 1.5 },
  })),
);

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: VIEWPORTS.phone,
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      // SwiftShader provides WebGL without a GPU.
      args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'bench', testDir: 'bench/camera', testMatch: '*.bench.ts', workers: 1 },
    ...screenshotProjects,
  ],
  webServer: {
    command: `npm run preview:build && npm run preview:serve -- --port ${port}`,
    port,
    reuseExistingServer: Boolean(process.env.PREVIEW_PORT),
    timeout: 600_000,
  },
});
