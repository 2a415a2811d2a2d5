/**
 * A global is slow to look up in Jest's sandbox. These become module-level
 * variables, so the list must hold none that fake timers replace.
 */
const sandboxInjectedGlobals = [
  'Array',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Object',
  'Promise',
  'Reflect',
  'Set',
  'String',
];

/** The release build's engine, whose syntax needs fewer and faster transforms. */
function createBabelTransform(platform) {
  const caller = {name: 'metro', bundler: 'jest', engine: 'hermes', platform};
  return {'\\.[jt]sx?$': ['babel-jest', {caller}]};
}

function matchTests(directories) {
  return directories.map(name => `<rootDir>/test/${name}/**/*.test.{ts,tsx}`);
}

function createNodeProject(displayName, directories, setupFiles = []) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: matchTests(directories),
    setupFiles,
    sandboxInjectedGlobals,
    transform: createBabelTransform('android'),
    // The plural rules polyfill and ExifReader's source are ES modules.
    transformIgnorePatterns: ['/node_modules/(?!@formatjs/|exifreader/)'],
  };
}

function createPlatformProject(platform, directories) {
  // watchPlugins is not a valid option of a project.
  const preset = {...require(`jest-expo/${platform}/jest-preset`)};
  delete preset.watchPlugins;
  return {
    ...preset,
    displayName: platform,
    sandboxInjectedGlobals,
    transform: {...preset.transform, ...createBabelTransform(platform)},
    testMatch: matchTests(directories),
    setupFiles: [
      ...preset.setupFiles,
      '<rootDir>/test/support/reactNativeSetup.ts',
    ],
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns.map(pattern =>
        pattern.replace(
          '(?!(',
          '(?!(@formatjs|@shopify/flash-list|exifreader|',
        ),
      ),
      // These libraries are compiled already.
      '/node_modules/react-native-(gesture-handler|paper|screens|svg)/lib/commonjs/.*\\.js$',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/support/testSequencer.js',
  projects: [
    createNodeProject('node', [
      'models',
      'translation',
      'repository',
      'export',
      'backup',
      'services',
    ]),
    createNodeProject(
      'sqlite-3.8',
      ['repository'],
      ['<rootDir>/test/native/legacyDatabaseSetup.ts'],
    ),
    createPlatformProject('ios', ['acceptance', 'native']),
    createPlatformProject('android', ['acceptance', 'native', 'screens']),
  ],
};
