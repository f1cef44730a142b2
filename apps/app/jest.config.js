const ESM_PACKAGES = 'immer|react-redux|ky/|lucide-react-native|@shopify/flash-list|@formatjs';
const SOURCE_PATTERN = '\\.[jt]sx?$';

module.exports = {
  testTimeout: 60_000,
  // One for each preset. With a cold cache, further workers only repeat the same Babel transforms.
  maxWorkers: 2,
  // A worker holds over 1 GB by the end, and can need more than the default 500 ms to exit.
  workerGracefulExitTimeout: 10_000,
  projects: ['ios', 'android'].map((os) => {
    const preset = require(`jest-expo/${os}/jest-preset`);
    const [babelJest, babelOptions] = preset.transform[SOURCE_PATTERN];
    // Lazy screens use `import()`, which Jest's CommonJS runtime cannot run.
    const plugins = [require.resolve('@babel/plugin-transform-dynamic-import')];
    const transformer = [babelJest, { ...babelOptions, plugins }];
    return {
      displayName: os,
      preset: `jest-expo/${os}`,
      setupFiles: ['@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
      // Node's Request and Response need the real task queues.
      fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
      transform: { [SOURCE_PATTERN]: transformer, '\\.mjs$': transformer },
      transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
      ),
    };
  }),
};
