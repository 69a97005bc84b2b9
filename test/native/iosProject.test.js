import fs from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';
import { name as appName, version } from '../../app.json';
import { version as packageVersion } from '../../package.json';
import { TRANSLATIONS } from '../../src/i18n';
import {
  FONT_FILE_NAMES,
  readPngHeader,
  readText,
  readXml,
} from './projectFiles';

const APP_DIRECTORY = 'ios/Beifahrer';
const ASSET_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets`;
const USAGE_DESCRIPTION_KEYS = [
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const infoPlist = plist.parse(readText(`${APP_DIRECTORY}/Info.plist`));
const appDelegate = readText(`${APP_DIRECTORY}/AppDelegate.swift`);
const { objects } = xcode
  .project('ios/Beifahrer.xcodeproj/project.pbxproj')
  .parseSync().hash.project;

const unquote = value => value.replaceAll('"', '');

// The parser stores each object's comment as a string beside the object.
function listObjects(type) {
  return Object.values(objects[type]).filter(value => value.isa === type);
}

function listBuildPhaseFileNames(phaseType) {
  const files = { ...objects.PBXFileReference, ...objects.PBXVariantGroup };
  return listObjects(phaseType)[0].files.map(({ value }) =>
    unquote(files[objects.PBXBuildFile[value].fileRef].name),
  );
}

function readLocalizedStrings(language) {
  const text = readText(`${APP_DIRECTORY}/${language}.lproj/InfoPlist.strings`);
  const matches = [...text.matchAll(/^"(\w+)" = "([^"]+)";$/gm)];
  return Object.fromEntries(matches.map(([, key, value]) => [key, value]));
}

function listImages(setName) {
  const directory = `${ASSET_DIRECTORY}/${setName}`;
  return JSON.parse(readText(`${directory}/Contents.json`)).images.map(
    image => ({
      ...image,
      header: readPngHeader(`${directory}/${image.filename}`),
    }),
  );
}

describe('Info.plist', () => {
  test('allows audio and location in the background', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
  });

  test('supports portrait and landscape', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
  });

  test('lists the fonts of the theme', () => {
    expect(infoPlist.UIAppFonts).toEqual(FONT_FILE_NAMES);
  });

  test('excludes the stored data from backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('names a scene delegate that exists', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;

    expect(scene.UISceneDelegateClassName).toBe(
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    );
    expect(appDelegate).toContain('class SceneDelegate:');
  });

  test('has the English permission texts', () => {
    expect(infoPlist).toMatchObject(readLocalizedStrings('en'));
  });

  test.each(Object.keys(TRANSLATIONS))('is localized in %s', language => {
    expect(Object.keys(readLocalizedStrings(language))).toEqual(
      USAGE_DESCRIPTION_KEYS,
    );
    expect(listObjects('PBXProject')[0].knownRegions).toContain(language);
  });
});

describe('Xcode project', () => {
  test('references only files that exist', () => {
    const missingPaths = listObjects('PBXFileReference')
      .filter(file => unquote(file.sourceTree) === '<group>')
      .map(file => unquote(file.path))
      // CocoaPods generates these.
      .filter(filePath => !filePath.startsWith('Target Support Files/'))
      .filter(filePath => !fs.existsSync(`ios/${filePath}`));

    expect(missingPaths).toEqual([]);
  });

  test('compiles every source file', () => {
    const sourceFileNames = fs
      .readdirSync(APP_DIRECTORY)
      .filter(name => /\.(m|swift)$/.test(name));

    expect(listBuildPhaseFileNames('PBXSourcesBuildPhase')).toEqual(
      sourceFileNames,
    );
  });

  test('copies every resource', () => {
    expect(listBuildPhaseFileNames('PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining([
        ...infoPlist.UIAppFonts,
        `${infoPlist.UILaunchStoryboardName}.storyboard`,
        'Images.xcassets',
        'InfoPlist.strings',
        'PrivacyInfo.xcprivacy',
      ]),
    );
  });

  test('has the version of app.json and package.json', () => {
    const versions = listObjects('XCBuildConfiguration')
      .map(({ buildSettings }) => buildSettings.MARKETING_VERSION)
      .filter(Boolean);

    expect([...versions, packageVersion]).toEqual([version, version, version]);
  });
});

describe('images', () => {
  test.each(listImages('AppIcon.appiconset'))(
    'include an opaque $idiom icon of $size at $scale',
    ({ size, scale, header }) => {
      const sizePx = parseFloat(size) * parseFloat(scale);

      expect(header).toEqual({
        width: sizePx,
        height: sizePx,
        hasAlpha: false,
      });
    },
  );

  test('include the launch screen image at three scales', () => {
    const { image } = readXml(`${APP_DIRECTORY}/LaunchScreen.storyboard`)
      .document.resources;

    const scales = listImages(`${image.name}.imageset`).map(
      ({ header }) => header.width / image.width,
    );

    expect(scales).toEqual([1, 2, 3]);
  });
});

describe('map key', () => {
  test('is optionally included from a file that git ignores', () => {
    expect(readText(`${APP_DIRECTORY}/Project.xcconfig`)).toContain(
      '#include? "../../maps-key.xcconfig"',
    );
    expect(readText('.gitignore').split('\n')).toContain('/maps-key.xcconfig');
  });

  test('reaches Info.plist in both build configurations', () => {
    const names = listObjects('XCBuildConfiguration')
      .filter(
        ({ baseConfigurationReference }) =>
          objects.PBXFileReference[baseConfigurationReference].name ===
          'Project.xcconfig',
      )
      .map(({ name }) => name);

    expect(names).toEqual(['Debug', 'Release']);
    expect(infoPlist.GoogleMapsAPIKey).toBe('$(GOOGLE_MAPS_API_KEY_IOS)');
  });

  test('is reported to the registered component as hasMapKey', () => {
    expect(appDelegate).toContain(`withModuleName: "${appName}"`);
    expect(appDelegate).toContain('initialProperties: ["hasMapKey":');
  });
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(
    plist.parse(readText(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`)),
  ).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

describe('Podfile', () => {
  const podfile = readText('ios/Podfile');

  test('adds Google Maps before autolinking', () => {
    expect(podfile).toMatch(
      /pod 'react-native-maps\/Google'.*use_native_modules!/s,
    );
  });

  test("omits use_frameworks!, which breaks React Native's prebuilt core", () => {
    expect(podfile).not.toContain('use_frameworks!');
  });
});
