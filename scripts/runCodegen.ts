/** Runs the steps of a native build that need no SDK: autolinking and codegen, for both systems. */
import { execFileSync } from 'node:child_process';
import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';

interface NativeLibrary {
  name: string;
  platforms: {
    android: object | null;
    ios: object | null;
  };
}

const OUTPUT_DIRECTORY = 'build/codegen';
const GENERATED_SOURCE_DIRECTORIES = [
  'android/app/build/generated/source/codegen/jni',
  'build/generated/ios/ReactCodegen',
];

function runReactNativeCli(...cliArguments: string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments], {
    encoding: 'utf8',
  });
}

function listNativeLibraries(): NativeLibrary[] {
  const config = JSON.parse(runReactNativeCli('config')) as {
    dependencies: Record<string, NativeLibrary>;
  };
  return Object.values(config.dependencies);
}

const libraries = listNativeLibraries();
for (const { name, platforms } of libraries) {
  if (!platforms.android || !platforms.ios) {
    throw new Error(`${name} is not autolinked on ${platforms.android ? 'ios' : 'android'}`);
  }
}
console.log(`Autolinking: ${libraries.length} libraries on Android and iOS`);

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
runReactNativeCli('codegen', '--platform=all', `--outputPath=${OUTPUT_DIRECTORY}`);
for (const directory of GENERATED_SOURCE_DIRECTORIES) {
  if (!existsSync(path.join(OUTPUT_DIRECTORY, directory))) {
    throw new Error(`Codegen did not create ${directory} in ${OUTPUT_DIRECTORY}`);
  }
}
console.log(`Codegen: Android and iOS sources in ${OUTPUT_DIRECTORY}`);
