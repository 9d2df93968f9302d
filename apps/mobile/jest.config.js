const PRESETS = {
  ios: require("jest-expo/ios/jest-preset"),
  android: require("jest-expo/android/jest-preset"),
};

/** Packages that ship source or ES modules, which Jest must transform. */
const UNCOMPILED = [
  ".pnpm",
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@sentry",
  "standard-navigation",
  "@lingui",
  "@messageformat",
  "sonner-native",
  "@shopify/flash-list",
  "@tabler",
  "country-flag-icons",
];

function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    // Without this resolver, Reanimated silently loads as an empty object.
    resolver: "react-native-reanimated/jest/resolver.js",
    transform: { "\\.mjs$": PRESETS[platform].transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED.join("|")}))`],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/src/testing/set-up-jest.ts"],
  };
}

module.exports = { projects: [project("ios"), project("android")], testTimeout: 60_000 };
