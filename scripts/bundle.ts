/** Builds both release bundles into build/, compiles them to Hermes bytecode and checks them. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench', 'e2e'];
const MAX_BYTECODE_BYTES = 6_000_000;
const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** The compiler that React Native depends on, so the bytecode version matches the app's VM. */
function getHermescPath(): string {
  const binaryPath = HERMESC_BY_HOST[process.platform];
  if (!binaryPath) {
    throw new Error(`hermesc has no binary for process.platform ${process.platform}`);
  }
  return path.join('node_modules/hermes-compiler/hermesc', binaryPath);
}

function listDevelopmentModules(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources
    .map(source => path.relative(process.cwd(), source))
    .filter(source => DEVELOPMENT_DIRECTORIES.some(name => source.startsWith(name + path.sep)));
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function buildBundle(platform: string) {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  // Both native builds skip minification for Hermes and move debug data to a source map.
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const developmentModules = listDevelopmentModules(sourceMapPath);
  if (developmentModules.length > 0) {
    throw new Error(`${bundlePath} contains development modules: ${developmentModules.join(', ')}`);
  }

  execFileSync(
    getHermescPath(),
    ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  const bytecodeBytes = statSync(bytecodePath).size;
  console.log(
    `${platform}: ${formatMegabytes(statSync(bundlePath).size)} JavaScript, ` +
      `${formatMegabytes(bytecodeBytes)} bytecode (limit ${formatMegabytes(MAX_BYTECODE_BYTES)})`,
  );
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} is ${bytecodeBytes} bytes, limit ${MAX_BYTECODE_BYTES}`);
  }
}

PLATFORMS.forEach(buildBundle);
