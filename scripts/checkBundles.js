// Builds both minified release bundles, then checks their content and the size of their bytecode.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_MB = 8;
const OUTPUT_DIRECTORY = 'build/bundles';
// This keeps the debug information, which Xcode and Gradle move to a source map.
const HERMESC_FLAGS = ['-O', '-w', '-emit-binary'];
const HERMESC_PATHS = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
};

function runCommand(command, args) {
  execFileSync(command, args, { stdio: 'inherit' });
}

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--assets-dest=${OUTPUT_DIRECTORY}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function checkSources(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = sources
    .map(source => path.relative('.', source))
    .filter(source => source.startsWith('dev/'));
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains ${developmentSources.join(', ')}`);
  }
}

function checkBytecodeSize(bundlePath) {
  const host = `${process.platform}-${process.arch}`;
  if (!HERMESC_PATHS[host]) {
    console.warn(`Bytecode size not checked: hermes-compiler has no binary for ${host}`);
    return;
  }

  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  const hermesc = path.join('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[host]);
  runCommand(hermesc, [...HERMESC_FLAGS, '-out', bytecodePath, bundlePath]);

  const sizeMb = fs.statSync(bytecodePath).size / BYTES_PER_MB;
  const summary = `${bytecodePath} is ${sizeMb.toFixed(2)} MB with debug information; the limit is ${MAX_BYTECODE_MB} MB`;
  if (sizeMb > MAX_BYTECODE_MB) {
    throw new Error(summary);
  }
  console.log(summary);
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = buildBundle(platform);
  checkSources(bundlePath);
  checkBytecodeSize(bundlePath);
}
