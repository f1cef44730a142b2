const ESM_PACKAGES = 'immer|react-redux|ky/|lucide-react-native|@shopify/flash-list|@formatjs';

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((os) => {
    const preset = require(`jest-expo/${os}/jest-preset`);
    return {
      displayName: os,
      preset: `jest-expo/${os}`,
      setupFiles: ['@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
      // Node's Request and Response need the real task queues.
      fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
      transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
      ),
    };
  }),
};
