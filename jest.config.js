const ES_MODULE_PACKAGES = '@noble/ciphers|uuid';
const REACT_NATIVE_PACKAGES =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|@noble|@scure';

const FULLY_COVERED_DIRECTORIES = [
  'src/domain',
  'src/services/keystore',
  'src/services/payments',
  'src/services/spark',
];

/** They hold no statement. With `workerThreads`, Jest prints an error for a file that no test loads. */
const TYPE_ONLY_FILES = [
  'src/domain/{lnurl/lnurl,network,result}.ts',
  'src/services/{keystore/walletKeys,spark/sparkSdk,spark/transferFeed}.ts',
];

/** `*.test.ts`: code that needs no React Native. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/__tests__/**/*.test.ts'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`],
  // Reading a global is slow in Jest's sandbox, and the bech32 and curve code does it in tight loops.
  sandboxInjectedGlobals: ['Array', 'BigInt', 'JSON', 'Math', 'Number', 'Object', 'Uint8Array'],
};

/** `*.test.tsx`: components, screens and native wrappers, once for each platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/**/*.test.tsx'],
    resolver: '<rootDir>/test-support/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test-support/mockNativeModules.ts',
    ],
    transformIgnorePatterns: [
      `/node_modules/(?!${REACT_NATIVE_PACKAGES}|${ES_MODULE_PACKAGES})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')].map(
    (project) => ({ ...project, modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/\\.'] }),
  ),
  collectCoverageFrom: [
    ...FULLY_COVERED_DIRECTORIES.map((directory) => `${directory}/**/*.ts`),
    ...TYPE_ONLY_FILES.map((pattern) => `!${pattern}`),
    '!**/__tests__/**',
  ],
  coverageReporters: [['text', { skipFull: true }]],
  coverageThreshold: Object.fromEntries(
    FULLY_COVERED_DIRECTORIES.map((directory) => [directory, { lines: 100, branches: 95 }]),
  ),
  // Child processes cannot report a failed assertion that contains a bigint.
  workerThreads: true,
  testTimeout: 60_000,
};
