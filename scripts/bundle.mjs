// Builds the iOS and Android release bundles with Metro, compiles them to Hermes
// bytecode, and checks what they hold. Needs neither Xcode nor the Android SDK.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE =
  /^(bench|dev|scripts|test|node_modules\/(idb-keyval|react-dom|react-native-web|sql\.js))\//;
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const projectDirectory = fileURLToPath(new URL('..', import.meta.url));
const outputDirectory = path.join(projectDirectory, 'build/bundles');
const require = createRequire(import.meta.url);

const getPackageDirectory = name =>
  path.dirname(require.resolve(`${name}/package.json`));

function runCommand(command, args) {
  execFileSync(command, args, {cwd: projectDirectory, stdio: 'inherit'});
}

function buildBundle(platform, bundlePath) {
  runCommand(process.execPath, [
    path.join(getPackageDirectory('react-native'), 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As android/app/build.gradle and ios/.xcode.env set it.
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

function readSourcePaths(bundlePath) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const relativePaths = sources.map(source =>
    path.relative(projectDirectory, source).replaceAll(path.sep, '/'),
  );
  // Guards the checks below against a change in how Metro writes paths.
  if (!relativePaths.includes('src/App.js')) {
    throw new Error(`${bundlePath}.map does not list src/App.js`);
  }
  return relativePaths;
}

function assertNoDevelopmentSources(bundlePath, sourcePaths) {
  const forbiddenPaths = sourcePaths.filter(sourcePath =>
    DEVELOPMENT_SOURCE.test(sourcePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `${bundlePath} holds development code: ${forbiddenPaths.join(', ')}`,
    );
  }
}

// Metro can pick both the ES module and the CommonJS build of this package.
function assertSingleFormLibrary(bundlePath, sourcePaths) {
  const buildPaths = sourcePaths.filter(sourcePath =>
    sourcePath.startsWith('node_modules/react-hook-form/'),
  );
  if (buildPaths.length !== 1) {
    throw new Error(
      `${bundlePath} must hold one build of react-hook-form, and holds: ${buildPaths.join(', ')}`,
    );
  }
}

/**
 * Uses the flags of the release builds. Xcode passes -output-source-map because
 * ios/.xcode.env sets SOURCEMAP_FILE. Returns the byte count.
 */
function compileBytecode(bundlePath) {
  const hermescPath = path.join(
    getPackageDirectory('hermes-compiler'),
    'hermesc',
    HERMESC_BY_HOST[process.platform],
  );
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-emit-binary', '-O', '-output-source-map', '-w'];
  runCommand(hermescPath, [...flags, '-out', bytecodePath, bundlePath]);
  return fs.statSync(bytecodePath).size;
}

fs.mkdirSync(outputDirectory, {recursive: true});
for (const platform of PLATFORMS) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  buildBundle(platform, bundlePath);
  const sourcePaths = readSourcePaths(bundlePath);
  assertNoDevelopmentSources(bundlePath, sourcePaths);
  assertSingleFormLibrary(bundlePath, sourcePaths);
  const byteCount = compileBytecode(bundlePath);
  if (byteCount >= MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode`);
}
