const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/phone/**/*.test.{ts,tsx}"],
  moduleNameMapper,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/test/phone/"],
      setupFiles: ["<rootDir>/test/support/seed-properties.ts"],
      moduleNameMapper,
    },
    phoneProject("ios"),
    phoneProject("android"),
  ],
};
