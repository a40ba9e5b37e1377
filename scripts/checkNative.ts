// Checks what can be checked of the phone builds without Xcode or the Android SDK.

import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';

import { exitWithError, ROOT_DIRECTORY } from './environment';

const PLATFORMS = ['android', 'ios'] as const;
const MAX_BYTECODE_MEGABYTES = 5;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build', 'native-check');
const DEVELOPMENT_MODULE_PATTERN = /^(dev|test)\/|^src\/.*__tests__\//;

type Platform = (typeof PLATFORMS)[number];

type AutolinkingConfig = {
  project: Record<Platform, object | null>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
};

function runCommand(command: string, ...commandArguments: string[]): string {
  return execFileSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Hermes minifies while it compiles, so release builds skip Metro's minifier. */
function buildBundle(platform: Platform): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  runCommand(
    'react-native',
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false'],
    ...[
      '--bundle-output',
      bundlePath,
      '--sourcemap-output',
      `${bundlePath}.map`,
    ],
    ...['--assets-dest', path.join(OUTPUT_DIRECTORY, `${platform}-assets`)],
  );
  return bundlePath;
}

function checkModules(platform: Platform, bundlePath: string): void {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const modulePaths = sources.map(source =>
    path.relative(ROOT_DIRECTORY, source),
  );
  if (!modulePaths.includes('src/App.tsx')) {
    exitWithError(`The ${platform} bundle does not contain src/App.tsx`);
  }
  const developmentModules = modulePaths.filter(modulePath =>
    DEVELOPMENT_MODULE_PATTERN.test(modulePath),
  );
  if (developmentModules.length > 0) {
    exitWithError(
      `The ${platform} bundle contains ${developmentModules.join(', ')}`,
    );
  }
  console.log(
    `${platform}: ${sources.length} modules, none from dev/ or test/`,
  );
}

/** The Linux build of hermesc is x86-64 only; other processors need qemu-user. */
function runHermesCompiler(...compilerArguments: string[]): void {
  const directory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const compiler = `node_modules/hermes-compiler/hermesc/${directory}/hermesc`;
  if (process.platform === 'linux' && process.arch !== 'x64') {
    runCommand('qemu-x86_64', compiler, ...compilerArguments);
  } else {
    runCommand(compiler, ...compilerArguments);
  }
}

function checkBytecode(platform: Platform, bundlePath: string): void {
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  // As in a release build, debug information goes to a source map, not into the bytecode.
  runHermesCompiler(
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  );
  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    exitWithError(
      `The ${platform} bytecode exceeds ${MAX_BYTECODE_MEGABYTES} MB`,
    );
  }
}

function checkAutolinking(platform: Platform, config: AutolinkingConfig): void {
  const libraryCount = Object.values(config.dependencies).filter(
    dependency => dependency.platforms[platform],
  ).length;
  if (!config.project[platform] || libraryCount === 0) {
    exitWithError(`Autolinking found no ${platform} project or no library`);
  }
  console.log(`${platform}: ${libraryCount} libraries autolinked`);
}

/** React Native's codegen exits with an error when a library's specification is invalid. */
function checkCodegen(platform: Platform): void {
  const directory = path.join(OUTPUT_DIRECTORY, `${platform}-codegen`);
  runCommand(
    'react-native',
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    directory,
  );
  const entryCount = readdirSync(directory, { recursive: true }).length;
  console.log(`${platform}: codegen wrote ${entryCount} files and directories`);
}

process.env.BOLTYARD_API_URL ??= 'https://boltyard.example';
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const config = JSON.parse(
  runCommand('react-native', 'config'),
) as AutolinkingConfig;

for (const platform of PLATFORMS) {
  checkAutolinking(platform, config);
  checkCodegen(platform);
  const bundlePath = buildBundle(platform);
  checkModules(platform, bundlePath);
  checkBytecode(platform, bundlePath);
}
