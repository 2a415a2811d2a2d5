import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';

import {
  buildReleaseBundle,
  MAX_ANDROID_BYTECODE_BYTES,
  runNodeScript,
} from './releaseBundle.mjs';
import {listUnresolvedReferences} from './xcodeProject.mjs';

const DEVELOPMENT_MODULE =
  /^\/?(dev|test)\/|node_modules\/(sql\.js|react-native-web|react-dom)/;
const NATIVE_PACKAGE_FILE = /\.podspec$|^expo-module\.config\.json$/;

function runAutolinking(...commandArguments) {
  return runNodeScript('expo/bin/autolinking', commandArguments);
}

function listNativeDependencies() {
  const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));
  return Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(fileName =>
        NATIVE_PACKAGE_FILE.test(fileName),
      ),
  );
}

function assertDependenciesLinked(platform) {
  const {dependencies} = JSON.parse(
    runAutolinking('react-native-config', '--json', '--platform', platform),
  );
  const {modules} = JSON.parse(
    runAutolinking(
      ...['resolve', '--json', '--platform'],
      platform === 'ios' ? 'apple' : platform,
    ),
  );
  const linkedNames = [
    ...Object.keys(dependencies),
    ...modules.map(module => module.packageName),
  ];
  const nativeNames = listNativeDependencies();
  assert.deepEqual(
    nativeNames.filter(name => !linkedNames.includes(name)),
    [],
  );
  console.log(`${platform}: ${nativeNames.length} native dependencies linked`);
}

function runCodegen(platform) {
  runNodeScript('react-native/scripts/generate-codegen-artifacts.js', [
    ...['--path', '.', '--targetPlatform', platform],
    ...['--outputPath', `build/native/${platform}/codegen`],
  ]);
  console.log(`${platform}: codegen succeeded`);
}

function assertBundleValid(platform) {
  const {bytecodeSize, modulePaths} = buildReleaseBundle(platform);
  const megabytes = (bytecodeSize / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode`);
  assert.ok(
    modulePaths.includes('/App.tsx'),
    'Source map paths are not relative to the project root',
  );
  assert.deepEqual(
    modulePaths.filter(modulePath => DEVELOPMENT_MODULE.test(modulePath)),
    [],
  );
  assert.ok(
    platform !== 'android' || bytecodeSize <= MAX_ANDROID_BYTECODE_BYTES,
    `Android bytecode exceeds ${MAX_ANDROID_BYTECODE_BYTES} bytes`,
  );
}

function assertXcodeProjectResolves() {
  assert.deepEqual(listUnresolvedReferences('ios/Strandline.xcodeproj'), []);
  console.log('ios: every file and ID in the Xcode project resolves');
}

assertXcodeProjectResolves();
console.log(runAutolinking('verify').trim());
for (const platform of ['android', 'ios']) {
  assertDependenciesLinked(platform);
  runCodegen(platform);
  assertBundleValid(platform);
}
