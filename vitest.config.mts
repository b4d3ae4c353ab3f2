import { defineConfig } from 'vitest/config';

const ROOTS = '{core/src,server/src,app/native,system,bench,scripts}';
const suite = (name: string, test: object) => ({ extends: true as const, test: { name, ...test } });

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      suite('unit', {
        include: [`${ROOTS}/**/*.test.ts`],
        exclude: ['**/*.{samples,system}.test.ts'],
      }),
      // Reads real documents from the folder in ECM_SAMPLES.
      suite('samples', { include: [`${ROOTS}/**/*.samples.test.ts`] }),
      // Runs the built program, or needs PostgreSQL, S3 or another system package.
      suite('system', {
        include: [`${ROOTS}/**/*.system.test.ts`],
        globalSetup: 'scripts/build/before-tests.js',
        testTimeout: 300_000,
      }),
    ],
  },
});
