const ES_MODULES =
  'kdbush|geokdbush|tinyqueue|quick-lru|p-limit|yocto-queue|fast-check|pure-rand|htmlparser2|domhandler|domutils|domelementtype|dom-serializer|entities';

module.exports = {
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`],
    },
  ],
};
