const ES_MODULES = 'kdbush|geokdbush|tinyqueue|flatqueue|quick-lru';

module.exports = {
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`],
    },
  ],
};
