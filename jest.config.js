const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const shared = {
  testEnvironment: "<rootDir>/test/support/environment.js",
  setupFiles: ["<rootDir>/test/support/locale.ts"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  // @noble/hashes comes only as ES modules, so it joins the packages that are compiled.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("|expo|", "|expo|@noble|"),
  ),
};

function onPhone(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/{acceptance,platform,ui}/**/*.test.{ts,tsx}"],
    testPathIgnorePatterns: platform === "ios" ? ["androidBack"] : [],
    testEnvironmentOptions: { customExportConditions: ["require", "react-native"] },
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/support/phoneSetup.ts"],
  };
}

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
    onPhone("ios"),
    onPhone("android"),
  ],
};
