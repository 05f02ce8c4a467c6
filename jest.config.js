const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/phone/**/*.test.{ts,tsx}"],
  setupFilesAfterEnv: ["<rootDir>/test/phone/support/native-mocks.ts"],
  moduleNameMapper,
});

module.exports = {
  // With a cold cache, the first screen test also transforms every route.
  testTimeout: 240_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/test/phone/"],
      setupFiles: ["<rootDir>/test/support/seed-properties.ts"],
      moduleNameMapper,
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
