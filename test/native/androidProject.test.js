import fs from 'node:fs';
import path from 'node:path';
import { name as appName, version } from '../../app.json';
import { colors } from '../../src/constants/theme';
import {
  FONT_FILE_NAMES,
  readPngHeader,
  readText,
  readXml,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
const SOURCE_DIRECTORY = `${MAIN_DIRECTORY}/java/app/beifahrer`;

const { manifest } = readXml(MANIFEST_PATH);
const { application } = manifest;
const appGradle = readText('android/app/build.gradle');
const mainActivity = readText(`${SOURCE_DIRECTORY}/MainActivity.kt`);
const colorResources = readXml(`${RESOURCE_DIRECTORY}/values/colors.xml`)
  .resources.color;

describe('manifest', () => {
  test('requests exactly the permissions that the app uses', () => {
    const names = manifest['uses-permission'].map(({ name }) =>
      name.replace('android.permission.', ''),
    );

    expect(names).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'WAKE_LOCK',
    ]);
  });

  test('declares a private location service that stops with the task', () => {
    expect(application.service).toMatchObject({
      foregroundServiceType: 'location',
      exported: 'false',
      stopWithTask: 'true',
    });
  });

  test('can resolve the speech engine and the location settings', () => {
    expect(manifest.queries.intent.map(({ action }) => action.name)).toEqual([
      'android.intent.action.TTS_SERVICE',
      'android.settings.LOCATION_SOURCE_SETTINGS',
    ]);
  });

  test('excludes the database from backups and device transfers', () => {
    const rulesPath = `${RESOURCE_DIRECTORY}/${application.dataExtractionRules.slice(1)}.xml`;

    expect(application.allowBackup).toBe('false');
    expect(readXml(rulesPath)['data-extraction-rules']).toMatchObject({
      'cloud-backup': { exclude: { domain: 'database' } },
      'device-transfer': { exclude: { domain: 'database' } },
    });
  });

  test('rotates without recreating the activity', () => {
    expect(application.activity.screenOrientation).toBeUndefined();
    expect(application.activity.configChanges.split('|')).toEqual(
      expect.arrayContaining(['orientation', 'screenSize']),
    );
  });

  test('names only classes that exist', () => {
    const servicePath = application.service.name.replaceAll('.', '/');
    const sourcePaths = [
      `${SOURCE_DIRECTORY}/${application.name.slice(1)}.kt`,
      `${SOURCE_DIRECTORY}/${application.activity.name.slice(1)}.kt`,
      `node_modules/react-native-background-actions/android/src/main/java/${servicePath}.java`,
    ];

    expect(sourcePaths.filter(filePath => !fs.existsSync(filePath))).toEqual(
      [],
    );
  });
});

describe('resources', () => {
  test('define every reference in the manifest and in other resources', () => {
    const filePaths = fs.readdirSync(RESOURCE_DIRECTORY, { recursive: true });
    const xmlTexts = filePaths
      .filter(filePath => filePath.endsWith('.xml'))
      .map(filePath => readText(`${RESOURCE_DIRECTORY}/${filePath}`));
    const xmlText = [readText(MANIFEST_PATH), ...xmlTexts].join('');
    const definitions = [
      ...filePaths.map(
        filePath =>
          `@${filePath.split(/[-/]/)[0]}/${path.parse(filePath).name}`,
      ),
      ...[...xmlText.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
        ([, type, name]) => `@${type}/${name}`,
      ),
    ];
    // AppCompat defines the abc_ resources.
    const references = xmlText.match(/@\w+\/(?!abc_)\w+/g);

    expect(references.filter(name => !definitions.includes(name))).toEqual([]);
  });

  test('use the colours of the theme', () => {
    const entries = colorResources.map(color => [color.name, color['#text']]);

    expect(colors).toMatchObject(Object.fromEntries(entries));
  });

  test.each([
    ['mdpi', 1],
    ['hdpi', 1.5],
    ['xhdpi', 2],
    ['xxhdpi', 3],
    ['xxxhdpi', 4],
  ])('have every icon at density %s', (density, scale) => {
    const getSizeDp = (type, name) =>
      readPngHeader(`${RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`)
        .width / scale;

    expect(getSizeDp('mipmap', 'ic_launcher')).toBe(48);
    expect(getSizeDp('mipmap', 'ic_launcher_round')).toBe(48);
    expect(getSizeDp('mipmap', 'ic_launcher_foreground')).toBe(108);
    expect(getSizeDp('drawable', 'ic_notification')).toBe(24);
  });

  test.each(FONT_FILE_NAMES)('include a current copy of %s', fileName => {
    const copy = fs.readFileSync(`${MAIN_DIRECTORY}/assets/fonts/${fileName}`);
    const original = fs.readFileSync(`src/assets/fonts/${fileName}`);

    expect(copy.equals(original)).toBe(true);
  });
});

describe('Gradle', () => {
  test.each([
    ['react-native-geolocation-service', 'playServicesLocationVersion'],
    ['react-native-maps', 'googlePlayServicesLocationVersion'],
  ])('sets the location client version that %s reads', (library, property) => {
    expect(readText(`node_modules/${library}/android/build.gradle`)).toContain(
      `'${property}'`,
    );
    expect(readText('android/build.gradle')).toContain(
      ` ${property} = "21.3.0"`,
    );
  });

  test('raises the database size limit', () => {
    expect(readText('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=200$/m,
    );
  });

  test('never signs with the debug key explicitly', () => {
    expect(appGradle.match(/signingConfigs\.\w+/g)).toEqual([
      'signingConfigs.release',
    ]);
  });

  test('gives the manifest a non-empty map key', () => {
    expect(application['meta-data']).toEqual({
      name: 'com.google.android.geo.API_KEY',
      value: '${googleMapsApiKey}',
    });
    expect(appGradle).toMatch(/\["googleMapsApiKey"\] = mapsApiKey \?: ".+"/);
  });

  test('has the version of app.json', () => {
    expect(appGradle).toContain(`versionName "${version}"`);
  });
});

describe('MainActivity', () => {
  test('installs the fragment factory before super.onCreate', () => {
    expect(mainActivity).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    );
  });

  test('starts the registered component with hasMapKey', () => {
    expect(mainActivity).toContain(
      `getMainComponentName(): String = "${appName}"`,
    );
    expect(mainActivity).toContain('putBoolean("hasMapKey"');
  });
});
