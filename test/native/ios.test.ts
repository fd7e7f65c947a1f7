import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { name as componentName } from '../../app.json';
import { version } from '../../package.json';
import { FONT_NAMES, SOUND_NAMES } from './assetNames';
import { listBuildPhaseFiles, listBuildSettingValues } from './xcodeProject';
import { findElements, readPlist, readXml } from './xml';

const ASSET_CATALOG = 'ios/Rondo/Images.xcassets';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = readPlist('ios/Rondo/Info.plist');
const resourcePaths = listBuildPhaseFiles('Resources');
const sourcePaths = listBuildPhaseFiles('Sources');

function listImagePaths(imageSet: string): string[] {
  const { images } = JSON.parse(
    readFileSync(`${ASSET_CATALOG}/${imageSet}/Contents.json`, 'utf8'),
  ) as { images: { filename?: string }[] };
  return images.map(({ filename }) => `${ASSET_CATALOG}/${imageSet}/${filename}`);
}

describe('assets', () => {
  test.each([...resourcePaths, ...sourcePaths])('%s exists', filePath => {
    expect(existsSync(filePath)).toBe(true);
  });

  test.each(SOUND_NAMES)('the main bundle has %s.wav', name => {
    expect(resourcePaths).toContain(`assets/sounds/${name}.wav`);
  });

  test.each(FONT_NAMES)('the main bundle has %s.ttf', name => {
    expect(resourcePaths).toContain(`assets/fonts/${name}.ttf`);
  });

  test.each(FONT_NAMES)('UIAppFonts registers %s.ttf', name => {
    expect(infoPlist.UIAppFonts).toContain(`${name}.ttf`);
  });

  test('the main bundle has the privacy manifest', () => {
    expect(resourcePaths).toContain('ios/Rondo/PrivacyInfo.xcprivacy');
  });

  test.each([
    `${listBuildSettingValues('ASSETCATALOG_COMPILER_APPICON_NAME').join()}.appiconset`,
    'BootSplashLogo.imageset',
  ])('%s has every image it lists', imageSet => {
    expect(listImagePaths(imageSet).filter(imagePath => !existsSync(imagePath))).toEqual([]);
  });

  test('the App Store icon has no alpha channel', () => {
    const png = readFileSync(`${ASSET_CATALOG}/AppIcon.appiconset/light.png`);

    expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });
});

describe('launch', () => {
  const storyboardPath = `ios/Rondo/${String(infoPlist.UILaunchStoryboardName)}.storyboard`;

  test('the main bundle has the launch storyboard', () => {
    expect(resourcePaths).toContain(storyboardPath);
  });

  test.each([
    ['image', 'imageset'],
    ['namedColor', 'colorset'],
  ])("the asset catalog has the storyboard's %s", (elementName, extension) => {
    const [element] = findElements(readXml(storyboardPath), elementName);

    expect(readdirSync(ASSET_CATALOG)).toContain(`${element?.attributes.name}.${extension}`);
  });

  test('the scene manifest names a compiled scene delegate', () => {
    expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
        ],
      },
    });
    expect(sourcePaths).toContain('ios/Rondo/SceneDelegate.swift');
  });

  test('the scene delegate starts the component that app.json names', () => {
    const source = readFileSync('ios/Rondo/SceneDelegate.swift', 'utf8');

    expect(source).toContain(`withModuleName: "${componentName}"`);
  });
});

test('MARKETING_VERSION matches package.json', () => {
  expect(listBuildSettingValues('MARKETING_VERSION')).toEqual([version]);
});
