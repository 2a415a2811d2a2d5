const APP_SOURCES = [
  './App.tsx',
  './components',
  './state',
  './services',
  './models',
  './stylesheets',
  './translation',
];

/** Each directory of components/ may import only those before it. */
const COMPONENT_DIRECTORIES = [
  'generic',
  'forms',
  'records',
  'items',
  'photos',
  'bags',
  'hazards',
  'inspections',
  'issues',
  'summary',
  'handover',
  'sections',
  'settings',
  'statistics',
  'closing',
  'startup',
  'events',
].map(name => `./components/${name}`);

const NATIVE_IO_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'expo-crypto',
  'expo-haptics',
  'expo-print',
  'expo-sharing',
  'expo-splash-screen',
  'react-native-fs',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-permissions',
  'react-native-sqlite-storage',
  'react-native-zip-archive',
];

const UNSUPPORTED_ON_HERMES = [
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'Segmenter'},
  {property: 'formatToParts'},
  {property: 'toSorted'},
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          {target: [...APP_SOURCES, './index.js'], from: ['./dev', './test']},
          {
            target: APP_SOURCES.filter(source => source !== './App.tsx'),
            from: './App.tsx',
          },
          ...COMPONENT_DIRECTORIES.slice(1).map((directory, index) => ({
            target: COMPONENT_DIRECTORIES.slice(0, index + 1),
            from: directory,
          })),
          {target: './state', from: './components'},
          {target: './services', from: ['./components', './state']},
          {
            target: ['./translation', './stylesheets'],
            from: ['./components', './state', './services'],
          },
          {
            target: './models',
            from: APP_SOURCES.filter(source => source !== './models'),
          },
          {
            target: ['./App.tsx', './components', './state', './dev'],
            from: './services/native',
          },
          {
            target: ['./services/*.ts', './services/!(native)/**'],
            from: './services/native',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['dev/**', 'test/**'],
      rules: {
        'no-restricted-globals': ['error', 'crypto', 'fetch', 'XMLHttpRequest'],
        'no-restricted-properties': ['error', ...UNSUPPORTED_ON_HERMES],
        'no-restricted-syntax': [
          'error',
          {
            selector: [
              'CatchClause[param=null]',
              'CallExpression[callee.property.name="catch"] > :function[params.length=0]',
              'MemberExpression[property.name="allSettled"]',
            ].join(', '),
            message: 'Rethrow the error, or pass it to services.logError.',
          },
        ],
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['services/native/**', 'test/**'],
      rules: {'no-restricted-imports': ['error', ...NATIVE_IO_LIBRARIES]},
    },
    {
      files: ['models/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['react*', 'expo*', '@react*', ...NATIVE_IO_LIBRARIES]},
        ],
      },
    },
    {
      files: ['*.mjs'],
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
      env: {node: true, es2022: true},
    },
    {files: ['test/**'], env: {jest: true, node: true}},
  ],
};
