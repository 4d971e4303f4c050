const js = require("@eslint/js");
const i18next = require("eslint-plugin-i18next");
const reactHooks = require("eslint-plugin-react-hooks");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");
const typescript = require("typescript-eslint");

const TESTS = ["tests/**", "**/*.test.{ts,tsx}"];

const DEV = {
  regex: "(^@tackline/|\\.\\./)(dev|tests|bench)(/|$)",
  message: "Nothing that ships imports dev/.",
};
const SERVER = { regex: "(^@tackline/|\\.\\./)server(/|$)", message: "Share it through rules/." };
const MOBILE = { regex: "(^@tackline/|\\.\\./)mobile(/|$)", message: "Share it through rules/." };
const NODE = { regex: "^node:", message: "A phone has no Node." };
const REACT = {
  regex: "^(react|expo|@expo|@react|@reduxjs)",
  message: "This layer runs without React.",
};
const DEVICE = { regex: "\\./device/", message: "Only entry points import device adapters." };
const STORE = {
  regex: "\\./store(/|$)|/useStore$|^react-redux$",
  message: "This layer does not know the store.",
};
const SCREENS = {
  regex: "\\./(screens|navigation)/",
  message: "This layer does not know the screens.",
};
const STORAGE = {
  regex: "/services/(\\w+Service|api|database)$|^axios$",
  allowTypeImports: true,
  message: "Go through a thunk.",
};
const SQL = { regex: "\\./database/|^pg$", message: "A route calls a service." };

const ON_THE_PHONE = [DEV, SERVER, NODE];

function forbid(files, patterns) {
  return {
    files,
    ignores: TESTS,
    rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] },
  };
}

module.exports = defineConfig(
  globalIgnores(["**/dist", "**/.expo", "mobile/android", "mobile/ios"]),
  js.configs.recommended,
  typescript.configs.recommended,
  { files: ["{mobile,dev}/**"], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ["**/*.js", ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },

  forbid(["rules/**"], [DEV, SERVER, MOBILE, NODE, REACT]),
  forbid(["server/**"], [DEV, MOBILE]),
  forbid(["server/routes/**"], [DEV, MOBILE, SQL]),
  forbid(["mobile/**"], [...ON_THE_PHONE, DEVICE]),
  forbid(["mobile/index.ts", "mobile/device/**"], ON_THE_PHONE),
  forbid(["mobile/app.config.ts", "mobile/cutIconFont.ts"], [DEV, SERVER]),
  forbid(["mobile/services/**"], [...ON_THE_PHONE, DEVICE, REACT, STORE, SCREENS]),
  forbid(["mobile/components/**"], [...ON_THE_PHONE, DEVICE, STORE, SCREENS, STORAGE]),
  forbid(["mobile/{screens,navigation,hooks}/**"], [...ON_THE_PHONE, DEVICE, STORAGE]),
  {
    files: ["rules/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "Take the time as an argument." },
      ],
    },
  },
  {
    files: ["mobile/**/*.tsx"],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": {
            include: [
              ".*[lL]abel",
              ".*Hint",
              "title",
              "subtitle",
              "text",
              "detail",
              "overline",
              "placeholder",
            ],
          },
        },
      ],
    },
  },
);
