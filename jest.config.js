const shared = {
  moduleNameMapper: {
    '\\.html$': '<rootDir>/tests/support/enginePage.js',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  roots: ['<rootDir>/tests'],
};

const esbuild = '<rootDir>/tests/support/esbuildTransform.js';

const node = {
  ...shared,
  testEnvironment: 'node',
  transform: { '\\.(tsx?|m?js)$': esbuild },
  transformIgnorePatterns: ['node_modules/(?!(rbush|quickselect)/)'],
};

const publishedAsSource = ['(jest-)?react-native', '@react-native', '@?expo'].join('|');

const publishedAsModules = [
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  '@?firebase',
  'rbush',
  'quickselect',
].join('|');

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: {
    [`node_modules/(${publishedAsModules})/.*\\.js$`]: esbuild,
    '\\.mjs$': 'babel-jest',
    // As in the preset, but for Hermes, as on a phone, and with `import()` made into the `require`
    // that Jest can follow.
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' },
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${publishedAsSource}|${publishedAsModules}))`],
  setupFilesAfterEnv: ['<rootDir>/tests/native/setup.ts'],
  testMatch: ['<rootDir>/tests/native/**/*.test.{ts,tsx}'],
});

module.exports = {
  testTimeout: 90_000,
  projects: [
    { ...node, displayName: 'unit', testMatch: ['<rootDir>/tests/unit/**/*.test.ts'] },
    phone('ios'),
    phone('android'),
    {
      ...node,
      displayName: 'integration',
      setupFilesAfterEnv: ['<rootDir>/tests/integration/setup.ts'],
      testMatch: ['<rootDir>/tests/integration/**/*.test.ts'],
    },
  ],
};
