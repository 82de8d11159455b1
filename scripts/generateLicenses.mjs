// Writes the licenses screen's data: the direct dependencies, every package in the production
// bundles, and the fonts. Run `npm run check:bundles` first, which exports the source maps.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const BUNDLE_DIRECTORY = '.cache/bundles';
const OUTPUT_PATH = 'features/settings/config/licenses.json';
const FONT_SCOPE = '@expo-google-fonts/';
const PACKAGE_DIRECTORY_PATTERN = /^\/?(.*node_modules\/(?:@[^/]+\/)?[^/]+)\//;
const LICENSE_FILE_PATTERN = /^licen[cs]e(\.md|\.txt)?$/i;
const COPYRIGHT_LINE_PATTERN = /^[ \t]*(Copyright (\(c\)|©|\d{4})|©).*$/gim;
const TITLE_PATTERN = /^\s*(# )?\(?(The )?(MIT|ISC) License( \(MIT\))?\)?\s*\n/i;
// @expo/vector-icons ships this font without its license file.
const FEATHER_FONT = {
  name: 'Feather',
  license: 'MIT',
  copyright: 'Copyright (c) 2013-2023 Cole Bemis',
};

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

function listBundledDirectories() {
  const { fileMetadata } = readJson(join(BUNDLE_DIRECTORY, 'metadata.json'));
  return Object.values(fileMetadata)
    .flatMap(({ bundle }) => readJson(join(BUNDLE_DIRECTORY, `${bundle}.map`)).sources)
    .flatMap((source) => source.match(PACKAGE_DIRECTORY_PATTERN)?.[1] ?? []);
}

/** Separates the copyright lines and unwraps the rest, so that equal licenses have equal text. */
function readLicenseFile(path) {
  const content = readFileSync(path, 'utf8').replaceAll('\r', '');
  const copyrightLines = content.match(COPYRIGHT_LINE_PATTERN) ?? [];
  const paragraphs = content
    .replace(TITLE_PATTERN, '')
    .replace(COPYRIGHT_LINE_PATTERN, '')
    .replace(/^[-=]{5,}$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  return {
    copyright: copyrightLines.map((line) => line.trim()).join('\n'),
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}

function readPackage(directory) {
  const { name, license } = readJson(join(directory, 'package.json'));
  const fileName = readdirSync(directory).find((entry) => LICENSE_FILE_PATTERN.test(entry));
  const entry = { name, license, ...(fileName && readLicenseFile(join(directory, fileName))) };
  if (!name.startsWith(FONT_SCOPE)) return [entry];

  const [packageLicense, fontLicense] = license.split(' AND ');
  const { family } = readJson(join(directory, 'metadata.json'));
  return [
    { ...entry, license: packageLicense },
    { name: family, license: fontLicense, ...readLicenseFile(join(directory, 'LICENSE_FONT')) },
  ];
}

const dependencyNames = Object.keys(readJson('package.json').dependencies);
const directories = new Set([
  ...dependencyNames.map((name) => `node_modules/${name}`),
  ...listBundledDirectories(),
]);
const packages = [...[...directories].flatMap(readPackage), FEATHER_FONT];
const mitText = readLicenseFile('node_modules/react/LICENSE').text;
const texts = [];

/** A package that declares MIT and ships no license file gets the standard text. */
function createEntry({ name, license, copyright = '', text = license === 'MIT' ? mitText : null }) {
  if (!text) throw new Error(`Package ${name} declares ${license} but has no license file.`);
  if (!texts.includes(text)) texts.push(text);
  return { name, license, copyright, textIndex: texts.indexOf(text) };
}

const getSortKey = ({ name }) => name.replace('@', '');
const entries = [...new Map(packages.map((entry) => [entry.name, entry])).values()]
  .sort((a, b) => getSortKey(a).localeCompare(getSortKey(b), 'en'))
  .map(createEntry);

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ entries, texts }, null, 2)}\n`);
console.log(`${OUTPUT_PATH}: ${entries.length} entries, ${texts.length} texts`);
