const ES_MODULES = 'kdbush|geokdbush|tinyqueue|quick-lru|p-limit|yocto-queue';

module.exports = {
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`],
    },
  ],
};
