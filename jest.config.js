// These ship only as ES modules, which Jest must compile.
const ES_MODULES = [
  "@exodus/bytes",
  "@formatjs",
  "@noble",
  "@reduxjs",
  "@shopify/flash-list",
  "flatbush",
  "flatqueue",
  "immer",
  "kdbush",
  "react-redux",
  "supercluster",
  "uuid",
];
const NATIVE_MODULES = ["@?react-native", "@?expo", "@react-navigation", "standard-navigation"];

function compiling(packages) {
  return [
    `/node_modules/(?!(${packages.join("|")}))`,
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
  ];
}

const common = {
  modulePathIgnorePatterns: ["<rootDir>/.*/dist/preview-", "<rootDir>/bench/peers/"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/cleanUp.ts"],
};

/** `.test.tsx` files render screens. */
function phoneProject(platform, folder) {
  return {
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/${folder}/**/*.test.tsx`],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/tests/support/nativeMocks.tsx",
    ],
    transformIgnorePatterns: compiling([...ES_MODULES, ...NATIVE_MODULES]),
    // The presets fake XMLHttpRequest, so screens reach the real server through Node's HTTP.
    moduleNameMapper: { "^axios$": require.resolve("axios") },
  };
}

module.exports = {
  globalSetup: "<rootDir>/tests/support/globalSetup.js",
  globalTeardown: "<rootDir>/tests/support/globalTeardown.js",
  // Workers spend much of their time waiting for PostgreSQL.
  maxWorkers: Math.min(require("node:os").availableParallelism(), 4),
  testTimeout: 120_000,
  projects: [
    {
      ...common,
      displayName: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      transform: {
        "\\.[jt]s$": [
          "babel-jest",
          {
            configFile: false,
            presets: [
              ["@babel/preset-env", { targets: { node: "current" } }],
              "@babel/preset-typescript",
            ],
          },
        ],
      },
      transformIgnorePatterns: compiling(ES_MODULES),
    },
    phoneProject("ios", "tests"),
    phoneProject("android", "tests/acceptance"),
  ],
};
