const fs = require('node:fs');
const path = require('node:path');
const { getPrebuildConfigAsync } = require('@expo/prebuild-config');
const { AndroidConfig, compileModsAsync } = require('expo/config-plugins');
const ignore = require('ignore');
const { PNG } = require('pngjs');
const { expo } = require('../../app.json');
const eas = require('../../eas.json');
const { packages } = require('../../package-lock.json');
const { version } = require('../../package.json');
const { createTheme } = require('../../src/styles/theme');

const ROOT = path.join(__dirname, '..', '..');
const NEEDED = ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'VIBRATE'].map(
  (name) => `android.permission.${name}`,
);

const optionsOf = (plugin) => expo.plugins.find(([name]) => name === plugin)[1];

const libraryFiles = (...places) =>
  Object.entries(packages)
    .filter(([folder, { dev }]) => folder && !dev)
    .flatMap(([folder]) => places.map((place) => path.join(ROOT, folder, place)))
    .filter((file) => fs.existsSync(file));

test('app.json and package.json name the same version', () => {
  expect(expo.version).toBe(version);
});

describe('the native projects, as prebuild would write them', () => {
  let android;
  let ios;

  beforeAll(async () => {
    const platforms = ['android', 'ios'];
    const { exp } = await getPrebuildConfigAsync(ROOT, { platforms });
    await compileModsAsync(exp, {
      projectRoot: ROOT,
      platforms,
      introspect: true,
      assertMissingModProviders: false,
      ignoreExistingNativeFiles: true,
    });
    ({ android, ios } = exp._internal.modResults);
  });

  test("Android asks for three permissions, once the libraries' manifests are merged in", async () => {
    const libraries = await Promise.all(
      libraryFiles('android/src/main/AndroidManifest.xml').map(
        AndroidConfig.Manifest.readAndroidManifestAsync,
      ),
    );
    const entries = [android.manifest, ...libraries].flatMap(
      ({ manifest }) => manifest['uses-permission'] ?? [],
    );
    const namesOf = (list) => new Set(list.map(({ $ }) => $['android:name']));
    const removed = namesOf(entries.filter(({ $ }) => $['tools:node'] === 'remove'));

    expect(libraries.length).toBeGreaterThan(10);
    expect([...namesOf(entries)].filter((name) => !removed.has(name)).sort()).toEqual(NEEDED);
  });

  test('the Maven libraries that bring permissions are at the versions that the blocked list is for', () => {
    const coordinates = libraryFiles('android/build.gradle', 'android/build.gradle.kts').flatMap(
      (file) =>
        fs
          .readFileSync(file, 'utf8')
          .match(
            /(com\.google\.(firebase|android\.gms)|com\.android\.installreferrer|me\.leolin):[\w-]+:[\d.]+/g,
          ) ?? [],
    );
    expect(coordinates.sort()).toEqual([
      'com.android.installreferrer:installreferrer:2.2',
      'com.google.firebase:firebase-messaging:25.0.1',
      'me.leolin:ShortcutBadger:1.1.22',
    ]);
    // With this file Firebase would start, and need what is blocked.
    expect(expo.android.googleServicesFile).toBeUndefined();
  });

  test('iOS has no entitlement, usage string or background mode', () => {
    expect(ios.entitlements).toEqual({});
    expect(Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual(
      [],
    );
  });

  test('an iPad may turn every way, as its multitasking requires', () => {
    expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  test("Android's splash and window have the ground of the first screen", () => {
    const colors = Object.fromEntries(android.colors.resources.color.map(({ $, _ }) => [$.name, _]));
    const { background } = createTheme('dark', 1).colors;
    expect(colors).toMatchObject({ activityBackground: background, splashscreen_background: background });
  });
});

test("the privacy manifest gives the libraries' reasons, and no tracking or collected data", () => {
  const declared = libraryFiles(
    ...['ios', 'apple', 'React/Resources', 'ReactCommon/cxxreact', 'ReactCommon/react/timing'].map(
      (folder) => `${folder}/PrivacyInfo.xcprivacy`,
    ),
  ).flatMap((file) => fs.readFileSync(file, 'utf8').match(/(?<=<string>)[^<]+/g) ?? []);
  const { NSPrivacyAccessedAPITypes, ...rest } = expo.ios.privacyManifests;

  expect(new Set(NSPrivacyAccessedAPITypes.flatMap(Object.values).flat())).toEqual(new Set(declared));
  expect(rest).toEqual({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

describe('the upload to EAS', () => {
  const rules = ignore().add(fs.readFileSync(path.join(ROOT, '.easignore'), 'utf8'));

  test('holds the built bank, and all that the build and its hook read', () => {
    const needed = [
      'src/bank/generated/content.js',
      'assets/generated/icons.json',
      'package-lock.json',
      ...['assets', 'content', 'plugins', 'scripts', 'src'].flatMap((folder) =>
        fs.readdirSync(path.join(ROOT, folder), { recursive: true }).map((file) => path.join(folder, file)),
      ),
    ].filter((file) => !file.startsWith(path.join('scripts', 'bench')));
    expect(needed.filter((file) => rules.ignores(file))).toEqual([]);
    // With this set, EAS would upload committed files only.
    expect(eas.cli.requireCommit).toBeFalsy();
  });

  test('leaves out the statutes, the dev tooling and earlier builds', () => {
    const folders = ['statutes', 'statutes.old', 'dev', 'test', 'docs', 'dist', 'android', 'ios', '.expo'];
    expect(rules.filter(folders.map((folder) => `${folder}/file`))).toEqual([]);
  });
});

describe('the pictures', () => {
  const open = (file) => PNG.sync.read(fs.readFileSync(path.join(ROOT, file)));

  /** The diameter of the centred circle that holds all that is drawn, as a share of the side. */
  const drawnShare = ({ width, data }) => {
    const { hypot, floor, max } = Math;
    let radius = 0;
    for (let pixel = 0; pixel < width * width; pixel += 1)
      if (data[pixel * 4 + 3] > 0)
        radius = max(radius, hypot((pixel % width) - width / 2, floor(pixel / width) - width / 2));
    return (2 * radius) / width;
  };

  test.each([
    [expo.icon, { width: 1024, height: 1024, alpha: false }],
    ['./assets/store/play-icon.png', { width: 512, height: 512 }],
    ['./assets/store/play-feature.png', { width: 1024, height: 500, alpha: false }],
  ])('%s is %j', (file, expected) => {
    const { width, height, alpha } = open(file);
    expect({ width, height, alpha }).toMatchObject(expected);
  });

  test.each(['foregroundImage', 'monochromeImage'])(
    "the adaptive icon's %s keeps to 66 of 108 dp",
    (layer) => {
      const diameter = drawnShare(open(expo.android.adaptiveIcon[layer])) * 108;
      expect(diameter).toBeGreaterThanOrEqual(48);
      expect(diameter).toBeLessThanOrEqual(66);
    },
  );

  test("the splash fits Android's circle of 192 dp", () => {
    const { image, imageWidth } = optionsOf('expo-splash-screen');
    expect(drawnShare(open(image)) * imageWidth).toBeLessThanOrEqual(192);
  });

  test('the notification icon is 96 pixels of white on nothing', () => {
    const { width, height, data } = open(optionsOf('expo-notifications').icon);
    const drawnChannels = data.filter((_, index) => index % 4 < 3 && data[index - (index % 4) + 3] > 0);
    expect([width, height, data[3]]).toEqual([96, 96, 0]);
    expect(new Set(drawnChannels)).toEqual(new Set([255]));
  });
});
