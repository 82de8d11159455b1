// Exports the production bundles, reports their sizes, and checks what they contain.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = '.cache/bundles';
const MAX_BUNDLE_BYTE_COUNT = 9_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench)\/|\.test\.tsx?$|\/three\.cjs$/;
const EXPECTED_FONT_FILE_COUNT = 9;
// Expo ships no Hermes compiler for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

const readJson = (path) => JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));

function listProblems(platform, { bundle, assets }) {
  const byteCount = statSync(join(OUTPUT_DIRECTORY, bundle)).size;
  const { sources } = readJson(`${bundle}.map`);
  const fontFileCount = assets.filter(({ ext }) => ext === 'ttf').length;
  const megabytes = (byteCount / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, ${fontFileCount} fonts`);

  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
  if (!sources.includes('/app/App.tsx')) {
    problems.push('has no source /app/App.tsx, so FORBIDDEN_SOURCE_PATTERN cannot match its paths');
  }
  if (byteCount > MAX_BUNDLE_BYTE_COUNT) {
    problems.push(`has ${byteCount} bytes, expected at most ${MAX_BUNDLE_BYTE_COUNT}`);
  }
  if (fontFileCount !== EXPECTED_FONT_FILE_COUNT) {
    problems.push(`has ${fontFileCount} fonts, expected ${EXPECTED_FONT_FILE_COUNT}`);
  }
  return problems.map((problem) => `The ${platform} bundle ${problem}.`);
}

const exportOptions = ['--output-dir', OUTPUT_DIRECTORY, '--source-maps', 'external'];
if (!canCompileBytecode) exportOptions.push('--no-bytecode');
execFileSync('npx', ['expo', 'export', ...exportOptions], {
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { fileMetadata } = readJson('metadata.json');
const problems = ['ios', 'android'].flatMap((platform) =>
  listProblems(platform, fileMetadata[platform]),
);
for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
