// Writes the data of the Licences screen. It reads the source maps of `npm run check:bundles`,
// because the dependency tree also holds hundreds of build tools that the app does not ship.
const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../package.json');

const SOURCE_MAP_PATHS = ['build/bundles/ios.js.map', 'build/bundles/android.js.map'];
const OUTPUT_PATH = 'src/constants/licenses.json';
const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENSE_FILE_NAME = /^licen[cs]e/i;

// Direct native dependencies, which Gradle and CocoaPods install.
const NATIVE_LIBRARIES = [
  ['AndroidX', 'Apache-2.0', 'The Android Open Source Project'],
  ['Bugsnag for Android and iOS', 'MIT', 'Bugsnag'],
  ['Google Play Billing Library', 'Android SDK', 'Google LLC'],
  ['Hermes', 'MIT', 'Meta Platforms, Inc. and affiliates'],
  ['Kotlin and kotlinx.coroutines', 'Apache-2.0', 'JetBrains and contributors'],
];

function formatNotice(type, copyrightHolder) {
  return `${type} licence. Copyright ${copyrightHolder}.`;
}

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

/**
 * Joins hard-wrapped lines, so that the text reflows on a narrow screen. Paragraphs stay separate,
 * because Hermes stores the strings that licences share only once.
 */
function readParagraphs(filePath) {
  const paragraphs = fs
    .readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map(paragraph => paragraph.trim().replace(/\s+/g, ' '));
}

function listPackageDirectories() {
  const bundledDirectories = SOURCE_MAP_PATHS.flatMap(mapPath => readJson(mapPath).sources).flatMap(
    source => PACKAGE_DIRECTORY.exec(source)?.[0] ?? [],
  );
  const directDirectories = Object.keys(dependencies).map(name =>
    path.resolve('node_modules', name),
  );
  return [...new Set([...bundledDirectories, ...directDirectories])];
}

function readLicense(packageDirectory) {
  const { name, license: type, author } = readJson(path.join(packageDirectory, 'package.json'));
  const fileName = fs.readdirSync(packageDirectory).find(entry => LICENSE_FILE_NAME.test(entry));
  const paragraphs = fileName
    ? readParagraphs(path.join(packageDirectory, fileName))
    : [formatNotice(type, author?.name ?? author ?? `the authors of ${name}`)];
  return { name, type, paragraphs };
}

const fontLicense = {
  name: 'Inter',
  type: 'OFL-1.1',
  paragraphs: readParagraphs('assets/Inter-LICENSE.txt'),
};
const nativeLicenses = NATIVE_LIBRARIES.map(([name, type, copyrightHolder]) => ({
  name,
  type,
  paragraphs: [formatNotice(type, copyrightHolder)],
}));
const licenses = [fontLicense, ...nativeLicenses, ...listPackageDirectories().map(readLicense)]
  .sort((a, b) => a.name.localeCompare(b.name, 'en'))
  .filter((license, index, sortedLicenses) => license.name !== sortedLicenses[index - 1]?.name);

fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
console.log(`${OUTPUT_PATH} lists ${licenses.length} licences`);
