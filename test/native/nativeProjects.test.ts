import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync} from 'node:fs';

import appConfig from '../../app.json';
import {LANGUAGES} from '../../models/settings';
import packageJson from '../../package.json';

const ANDROID_SOURCES = 'android/app/src';
const IOS_SOURCES = 'ios/Strandline';
const XCODE_PROJECT = 'ios/Strandline.xcodeproj/project.pbxproj';

function readText(path) {
  return readFileSync(path, 'utf8');
}

function findMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

function readManifest(variant) {
  return readText(`${ANDROID_SOURCES}/${variant}/AndroidManifest.xml`);
}

function runAutolinking(command, platform) {
  return JSON.parse(
    execFileSync(process.execPath, [
      'node_modules/expo/bin/autolinking',
      ...[command, '--json', '--platform', platform],
    ]).toString(),
  );
}

function readLibraryManifests() {
  const {dependencies} = runAutolinking('react-native-config', 'android');
  const {modules} = runAutolinking('resolve', 'android');
  return [
    ...Object.values(dependencies).map(({platforms}) => platforms.android),
    ...modules.flatMap(module => module.projects),
  ]
    .map(({sourceDir}) => `${sourceDir}/src/main/AndroidManifest.xml`)
    .filter(path => existsSync(path))
    .map(readText);
}

/** Applies the manifest merger's rule for `tools:node="remove"`. */
function listMergedPermissions(manifests) {
  const elements = findMatches(manifests.join(), /(<uses-permission[^>]+>)/g);
  const getName = element => element.match(/permission\.(\w+)/)[1];
  const removedNames = elements
    .filter(element => element.includes('tools:node="remove"'))
    .map(getName);
  return [...new Set(elements.map(getName))]
    .filter(name => !removedNames.includes(name))
    .sort();
}

describe('Android', () => {
  it("requests only the camera and vibration in a release, libraries' manifests included", () => {
    const manifests = ['main', 'release'].map(readManifest);

    expect(
      listMergedPermissions([...manifests, ...readLibraryManifests()]),
    ).toEqual(['CAMERA', 'VIBRATE']);
  });

  it('lets a debug build reach Metro', () => {
    const manifests = ['main', 'debug'].map(readManifest);

    expect(listMergedPermissions(manifests)).toContain('INTERNET');
  });

  it.each(['fontScale', 'density', 'locale', 'layoutDirection'])(
    'keeps the activity when %s changes',
    change => {
      const [changes] = findMatches(
        readManifest('main'),
        /configChanges="(.+)"/g,
      );

      expect(changes.split('|')).toContain(change);
    },
  );

  it('turns backups off', () => {
    expect(readManifest('main')).toContain('android:allowBackup="false"');
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes records and photos from %s',
    section => {
      const [name] = findMatches(
        readManifest('main'),
        /dataExtractionRules="@(.+)"/g,
      );
      const rules = readText(`${ANDROID_SOURCES}/main/res/${name}.xml`);

      const [, sectionRules] = rules.split(section);

      expect(findMatches(sectionRules, /<exclude domain="(\w+)"/g)).toEqual(
        expect.arrayContaining(['database', 'file']),
      );
    },
  );

  it('keeps signing keys out of the repository', () => {
    expect(readText('android/app/build.gradle')).not.toMatch(
      /signingConfigs\.debug|Password ['"]/,
    );
  });

  it('lists every app language', () => {
    const config = readText(
      `${ANDROID_SOURCES}/main/res/xml/locales_config.xml`,
    );

    expect(findMatches(config, /name="(\w+)"/g)).toEqual([...LANGUAGES]);
  });
});

describe('iOS', () => {
  const infoPlist = readText(`${IOS_SOURCES}/Info.plist`);

  it.each(LANGUAGES)('has every usage description in %s', language => {
    const path = `${language}.lproj/InfoPlist.strings`;
    const keyPattern = /(NS\w+UsageDescription)/g;

    const strings = readText(`${IOS_SOURCES}/Supporting/${path}`);

    expect(findMatches(strings, keyPattern).sort()).toEqual(
      findMatches(infoPlist, keyPattern).sort(),
    );
    expect(readText(XCODE_PROJECT)).toContain(path);
  });

  it.each(readdirSync('assets/fonts').filter(name => name.endsWith('.ttf')))(
    'bundles and registers %s',
    fileName => {
      expect(readText(XCODE_PROJECT)).toContain(`${fileName} in Resources`);
      expect(infoPlist).toContain(`<string>${fileName}</string>`);
    },
  );
});

// A patch has no effect on the prebuilt library that Expo links by default.
it.each(['android', 'apple'])(
  'builds each patched Expo module from source on %s',
  platform => {
    const {modules, configuration} = runAutolinking('resolve', platform);
    const patchNames = readdirSync('patches');

    const patchedPackages = modules
      .map(module => module.packageName)
      .filter(name => patchNames.some(patch => patch.startsWith(`${name}+`)));

    expect(configuration.buildFromSource).toEqual(patchedPackages);
  },
);

it('declares one version everywhere', () => {
  const versions = [
    appConfig.expo.version,
    ...findMatches(readText('android/app/build.gradle'), /versionName "(.+)"/g),
    ...findMatches(readText(XCODE_PROJECT), /MARKETING_VERSION = (.+);/g),
  ];

  expect(versions).toEqual(Array(4).fill(packageJson.version));
});

it('declares one application ID everywhere', () => {
  const projects = ['android/app/build.gradle', XCODE_PROJECT].map(readText);

  expect(
    findMatches(
      projects.join(),
      /(?:applicationId|PRODUCT_BUNDLE_IDENTIFIER =) ['"]?([\w.]+)/g,
    ),
  ).toEqual(Array(3).fill('org.strandline.app'));
});
