// Builds both release bundles, compiles them with Hermes and reports what fills them.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire, SourceMap, type SourceMapPayload } from 'node:module';
import path from 'node:path';

import { MOBILE_DIRECTORY } from './environment.mjs';

const PLATFORMS = ['android', 'ios'] as const;
const HERMES_DIRECTORY_NAMES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const REPORTED_PACKAGE_COUNT = 12;

function findPackageDirectory(packageName: string): string {
  const appRequire = createRequire(path.join(MOBILE_DIRECTORY, 'index.js'));
  return path.dirname(appRequire.resolve(`${packageName}/package.json`));
}

function runMetro(platform: string, bundlePath: string): void {
  const options = {
    '--platform': platform,
    '--dev': 'false',
    // As in the Gradle and Xcode builds: Hermes optimizes unminified source better.
    '--minify': 'false',
    '--entry-file': 'index.js',
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
    '--assets-dest': path.dirname(bundlePath),
  };
  const cliPath = path.join(findPackageDirectory('react-native'), 'cli.js');
  execFileSync(process.execPath, [cliPath, 'bundle', ...Object.entries(options).flat()], {
    cwd: MOBILE_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const packageDirectory = findPackageDirectory('hermes-compiler');
  const compilerPath = `${packageDirectory}/hermesc/${HERMES_DIRECTORY_NAMES[process.platform]}/hermesc`;
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  execFileSync(compilerPath, [...flags, '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
}

function assertNoDevelopmentSource(sourcePaths: string[]): void {
  const developmentPaths = sourcePaths.filter(sourcePath =>
    /^(dev|tests)[\\/]/.test(path.relative(MOBILE_DIRECTORY, sourcePath)),
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `The release bundle contains development files: ${developmentPaths.join(', ')}`,
    );
  }
}

function getPackageName(sourcePath: string): string {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath)?.[1] ?? 'Maqadi';
}

/** Returns the bundle's character count per package, largest first. */
function measurePackages(bundle: string, payload: SourceMapPayload): [string, number][] {
  const sourceMap = new SourceMap(payload);
  const sizes = new Map<string, number>();
  bundle.split('\n').forEach((line, lineIndex) => {
    const entry = sourceMap.findEntry(lineIndex, line.length);
    const name = 'originalSource' in entry ? getPackageName(entry.originalSource) : 'Metro';
    sizes.set(name, (sizes.get(name) ?? 0) + line.trim().length);
  });
  return [...sizes].sort(([, firstSize], [, secondSize]) => secondSize - firstSize);
}

function printReport(
  platform: string,
  bytecodeKib: number,
  packageSizes: [string, number][],
): void {
  const totalSize = packageSizes.reduce((sum, [, size]) => sum + size, 0);
  console.log(`${platform}: ${bytecodeKib} KiB of Hermes bytecode. Share of the JavaScript:`);
  for (const [name, size] of packageSizes.slice(0, REPORTED_PACKAGE_COUNT)) {
    console.log(`${((100 * size) / totalSize).toFixed(1).padStart(7)}%  ${name}`);
  }
}

/** Returns the size of the bytecode in KiB. */
function buildPlatform(platform: string): number {
  const outputDirectory = path.join(MOBILE_DIRECTORY, 'dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runMetro(platform, bundlePath);
  const payload: SourceMapPayload = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assertNoDevelopmentSource(payload.sources);
  compileBytecode(bundlePath, bytecodePath);

  const bytecodeKib = Math.round(statSync(bytecodePath).size / 1024);
  printReport(platform, bytecodeKib, measurePackages(readFileSync(bundlePath, 'utf8'), payload));
  return bytecodeKib;
}

const sizes = PLATFORMS.map(platform => [`${platform}_bytecode_kib`, buildPlatform(platform)]);
console.log(JSON.stringify(Object.fromEntries(sizes)));
