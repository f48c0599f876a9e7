const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'nativewind',
  '@gorhom',
  '@shopify',
  'jose',
  'subsrt-ts',
  'make-plural',
];

const commonOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/preview/dist/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

const createScreenProject = (platform) => ({
  ...commonOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{app,components,hooks,services}/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/tests/support/screen-setup.ts'],
});

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: {
        '\\.[jt]sx?$': ['babel-jest', { configFile: './tests/support/node-babel.config.js' }],
      },
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
