import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { name as componentName } from '../../app.json';
import { version } from '../../package.json';
import { FONT_NAMES, NOTIFICATION_ICON, SOUND_NAMES } from './assetNames';
import { findElements, readXml } from './xml';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
const DENSITIES = ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'];

const manifest = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const resourcePaths = readdirSync(RESOURCE_DIRECTORY).flatMap(directory =>
  readdirSync(`${RESOURCE_DIRECTORY}/${directory}`).map(
    fileName => `${RESOURCE_DIRECTORY}/${directory}/${fileName}`,
  ),
);

function listPermissions(sourceSet: string, mergeRule: 'merge' | 'remove'): string[] {
  const root = readXml(`android/app/src/${sourceSet}/AndroidManifest.xml`);
  return findElements(root, 'uses-permission')
    .filter(({ attributes }) => (attributes['tools:node'] ?? 'merge') === mergeRule)
    .map(({ attributes }) => attributes['android:name']?.replace('android.permission.', '') ?? '');
}

/** Returns references such as `@mipmap/ic_launcher`. */
function listDefinedResources(filePath: string): string[] {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  return type === 'values'
    ? readXml(filePath).children.map(({ name, attributes }) => `@${name}/${attributes.name}`)
    : [`@${type}/${path.parse(filePath).name}`];
}

describe('assets', () => {
  test.each(SOUND_NAMES)('res/raw has the current %s.wav', name => {
    const bundledFile = readFileSync(`${RESOURCE_DIRECTORY}/raw/${name}.wav`);

    expect(bundledFile.equals(readFileSync(`assets/sounds/${name}.wav`))).toBe(true);
  });

  test.each(FONT_NAMES)('assets/fonts has the current %s.ttf', name => {
    const bundledFile = readFileSync(`${MAIN_DIRECTORY}/assets/fonts/${name}.ttf`);

    expect(bundledFile.equals(readFileSync(`assets/fonts/${name}.ttf`))).toBe(true);
  });

  test.each(DENSITIES)('the notification icon exists at %s', density => {
    const iconPath = `${RESOURCE_DIRECTORY}/drawable-${density}/${NOTIFICATION_ICON}.png`;

    expect(existsSync(iconPath)).toBe(true);
  });

  test('the resource shrinker keeps the sounds and the notification icon', () => {
    const { attributes } = readXml(`${RESOURCE_DIRECTORY}/raw/app_rondo_practice_keep.xml`);

    expect(attributes['tools:keep']).toBe(`@raw/*,@drawable/${NOTIFICATION_ICON}`);
  });

  test('every resource that the manifest, themes and launcher icons reference exists', () => {
    const references = [`${MAIN_DIRECTORY}/AndroidManifest.xml`, ...resourcePaths]
      .filter(filePath => filePath.endsWith('.xml'))
      .flatMap(filePath => readFileSync(filePath, 'utf8').match(/@\w+\/\w+/g) ?? []);

    expect(references).toContain('@mipmap/ic_launcher_monochrome');
    expect(resourcePaths.flatMap(listDefinedResources)).toEqual(expect.arrayContaining(references));
  });
});

describe('manifest', () => {
  test('requests only what notifications need', () => {
    expect(listPermissions('main', 'merge').sort()).toEqual([
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('removes the storage permission that react-native-fs merges in', () => {
    expect(listPermissions('main', 'remove')).toContain('WRITE_EXTERNAL_STORAGE');
  });

  test('removes network access from a release', () => {
    expect(listPermissions('release', 'remove')).toContain('INTERNET');
  });

  test('lets a debug build reach Metro', () => {
    expect(listPermissions('debug', 'merge')).toContain('INTERNET');
  });

  test('disables backups', () => {
    expect(findElements(manifest, 'application')[0]?.attributes).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });
});

test('MainActivity starts the component that app.json names', () => {
  const source = readFileSync(`${MAIN_DIRECTORY}/java/app/rondo/practice/MainActivity.kt`, 'utf8');

  expect(source).toContain(`getMainComponentName(): String = "${componentName}"`);
});

test('versionName matches package.json', () => {
  expect(readFileSync('android/app/build.gradle', 'utf8')).toContain(`versionName "${version}"`);
});
