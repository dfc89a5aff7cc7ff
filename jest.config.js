const ES_MODULES = [
  'expo/virtual',
  'kdbush',
  'geokdbush',
  'tinyqueue',
  'quick-lru',
  'p-limit',
  'yocto-queue',
  'fast-check',
  'pure-rand',
  'htmlparser2',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
  'entities',
];
const NATIVE_MODULES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  'mobx',
];
const ON_A_PHONE = 'acceptance|screens|phone';

const transforming = (modules) => [`/node_modules/(?!${modules.join('|')})`];

const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/test/@(${ON_A_PHONE})/*.test.ts`],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/support/nativeLibraries.ts',
  ],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: transforming([...ES_MODULES, ...NATIVE_MODULES]),
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{src,dev,scripts,test}/**/*.test.ts'],
      testPathIgnorePatterns: [`<rootDir>/test/(${ON_A_PHONE})/`],
      transformIgnorePatterns: transforming(ES_MODULES),
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
