import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';

// Builds dist/<platform>.hbc with the commands of a Gradle or Xcode release build.

const OUTPUT_DIRECTORY = 'dist';
const MAX_ANDROID_BYTECODE_BYTES = 5_170_000;
const DEVELOPMENT_MODULE_PATH = /^\/(dev|test)\//;

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function bundleJavaScript(platform: string, bundlePath: string): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/expo/bin/cli',
      'export:embed',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { stdio: 'inherit' },
  );
}

function assertNoDevelopmentModules(bundlePath: string): void {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  assert(
    sources.includes('/index.js'),
    `Expected the sources of ${bundlePath}.map to be relative to the project root.`,
  );
  const modulePaths = sources.filter(path =>
    DEVELOPMENT_MODULE_PATH.test(path),
  );
  assert(
    modulePaths.length === 0,
    `${bundlePath} contains development modules: ${modulePaths.join(', ')}`,
  );
}

function runHermesCompiler(compilerArguments: string[]): void {
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`;
  // The only Linux build of hermesc is for x86-64.
  if (process.platform === 'linux' && process.arch !== 'x64') {
    execFileSync('qemu-x86_64', [compilerPath, ...compilerArguments]);
  } else {
    execFileSync(compilerPath, compilerArguments);
  }
}

/** Returns the size of the bytecode in bytes. */
function buildBytecode(platform: string): number {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

  bundleJavaScript(platform, bundlePath);
  assertNoDevelopmentModules(bundlePath);
  runHermesCompiler([
    '-O',
    '-output-source-map',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const byteCount = statSync(bytecodePath).size;
  console.log(`${bytecodePath}: ${(byteCount / 1e6).toFixed(2)} MB`);
  return byteCount;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const androidByteCount = buildBytecode('android');
buildBytecode('ios');

assert(
  androidByteCount <= MAX_ANDROID_BYTECODE_BYTES,
  `The Android bytecode has ${androidByteCount} bytes; MAX_ANDROID_BYTECODE_BYTES is ${MAX_ANDROID_BYTECODE_BYTES}.`,
);
