import { availableParallelism } from 'node:os';

process.env.TZ = 'America/Sao_Paulo';

/** Prefixes of the packages that are published as untranspiled source or as ES modules only. */
const TRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@shopify/flash-list',
  'gifted-charts-core',
  'lucide-react-native',
  'standard-navigation',
];

function defineProject(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
    // Timers then fire only inside `act`, when a test waits, and none outlives its file.
    fakeTimers: { enableGlobally: true },
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/(@react-native/babel-preset|react-native-reanimated/plugin)/',
    ],
  };
}

export default {
  projects: ['ios', 'android'].map(defineProject),
  testTimeout: 120_000,
  maxWorkers: Math.min(4, availableParallelism()),
};
