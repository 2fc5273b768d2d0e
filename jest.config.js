const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Logic tests (.ts) skip the set-up that rendering the app (.tsx) needs.
const kinds = {
  logic: { testMatch: ['<rootDir>/src/**/*.test.ts'] },
  screens: {
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/src/testing/jestSetup.js'],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    // FlashList ships as ES modules, so it joins the packages that the preset transforms.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@shopify/flash-list|'),
    ),
  },
};

module.exports = {
  projects: Object.entries(kinds).flatMap(([kind, options]) =>
    ['ios', 'android'].map((platform) => ({
      displayName: `${kind}-${platform}`,
      preset: `jest-expo/${platform}`,
      ...options,
    })),
  ),
};
