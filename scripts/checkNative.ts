/** Runs the steps of a phone build that need neither Xcode nor the Android SDK. */
import { execFileSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findUnshippedSources } from './findUnshippedSources';

const PLATFORMS = ['ios', 'android'] as const;

type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  project: Partial<Record<Platform, object>>;
  dependencies: Record<
    string,
    { platforms: Partial<Record<Platform, object | null>> }
  >;
}

/** Libraries that react-native.config.js links on one platform only. */
const ANDROID_ONLY_LIBRARIES = ['react-native-vision-camera-barcode-scanner'];

const HERMESC_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';

/** Returns stdout. A failure throws an error that includes stderr. */
function runCommand(command: string, ...args: string[]): string {
  return execFileSync(command, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 64 * 1024 * 1024,
  });
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(path.join('node_modules', packageName)).some(fileName =>
    fileName.endsWith('.podspec'),
  );
}

/** The CLI skips a library with an invalid configuration and still exits with 0. */
function checkAutolinking(): void {
  const config: AutolinkingConfig = JSON.parse(
    runCommand(process.execPath, REACT_NATIVE_CLI, 'config'),
  );
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const libraries = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );

  for (const platform of PLATFORMS) {
    if (!config.project[platform]) {
      throw new Error(`Autolinking found no ${platform} project`);
    }
    const expectedLibraries = libraries.filter(
      name => platform === 'android' || !ANDROID_ONLY_LIBRARIES.includes(name),
    );
    const unlinkedLibraries = expectedLibraries.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    if (unlinkedLibraries.length > 0) {
      throw new Error(
        `Not linked on ${platform}: ${unlinkedLibraries.join(', ')}`,
      );
    }
    console.log(`${platform}: ${expectedLibraries.length} libraries autolink`);
  }
}

function checkCodegen(platform: Platform, outputDirectory: string): void {
  const codegenDirectory = path.join(outputDirectory, `codegen-${platform}`);
  runCommand(
    process.execPath,
    REACT_NATIVE_CLI,
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  );
  const headerCount = readdirSync(codegenDirectory, {
    recursive: true,
    encoding: 'utf8',
  }).filter(fileName => fileName.endsWith('.h')).length;
  if (headerCount === 0) {
    throw new Error(`Codegen wrote no headers for ${platform}`);
  }
  console.log(`${platform}: codegen wrote ${headerCount} headers`);
}

function checkBundle(platform: Platform, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(
    process.execPath,
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in a release build, hermesc does the minifying.
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  );

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const unshippedSources = findUnshippedSources(sources, process.cwd());
  if (unshippedSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${unshippedSources.join(', ')}`,
    );
  }

  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  runCommand(
    hermesc,
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  );
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules compile to ${megabytes} MB of bytecode`,
  );
}

function main(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'holdall-native-'));
  try {
    checkAutolinking();
    for (const platform of PLATFORMS) {
      checkCodegen(platform, outputDirectory);
      checkBundle(platform, outputDirectory);
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

main();
