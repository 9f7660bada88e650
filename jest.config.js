const shared = {
  testEnvironment: "<rootDir>/test/support/environment.js",
  setupFiles: ["<rootDir>/test/support/locale.ts"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
};

function onPhone(platform, testMatch) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironmentOptions: { customExportConditions: ["require", "react-native"] },
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/support/phoneSetup.ts"],
  };
}

const platformTests = "<rootDir>/test/{platform,ui}/**/*.test.{ts,tsx}";

module.exports = {
  // The first render of the routes compiles all of React Native.
  testTimeout: 240_000,
  projects: [
    {
      ...shared,
      displayName: "node",
      testMatch: ["<rootDir>/test/{domain,db,actions,theme,plugins,dev}/**/*.test.ts"],
      setupFilesAfterEnv: ["<rootDir>/test/support/nodeSetup.ts"],
    },
    onPhone("ios", [platformTests, "<rootDir>/test/acceptance/**/*.test.tsx"]),
    onPhone("android", [platformTests]),
  ],
};
