const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

// Each imports only from those after it. dev/ sits above them all, so none can reach a stand-in.
const LAYERS = [
  "index.tsx",
  "root.tsx",
  "app/",
  "components/",
  "hooks/",
  "store/",
  "storage/",
  "services/",
  "utils/",
  "transfer/",
  "model/",
  "constants/",
  "assets/",
  "contract/",
];

const APP_CODE = LAYERS.map((layer) => (layer.endsWith("/") ? `${layer}**` : layer));

const importsOnly = (target, allowed) => ({
  target,
  from: ".",
  except: [target, ...allowed, "node_modules/"],
  message: `Of this repository, ${target} may import only ${[target, ...allowed].join(", ")}.`,
});

const zones = [
  ...LAYERS.map((layer, index) => importsOnly(layer, LAYERS.slice(index + 1))),
  importsOnly("server/", ["contract/"]),
];

const NOT_IN_HERMES =
  "Hermes lacks this: it passes in a browser and in Jest, and throws on a phone.";

const MISSING_FROM_HERMES = [
  { property: "toSorted" },
  { object: "Array", property: "fromAsync" },
  { object: "Map", property: "groupBy" },
  { object: "Object", property: "groupBy" },
  { object: "globalThis", property: "crypto" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "Segmenter" },
];

// `map.values().filter(…)`. Having no argument tells it from `Object.values(object).filter(…)`.
const ITERATOR_HELPER = [
  "MemberExpression",
  "[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]",
  ":matches(",
  "[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0],",
  "[object.callee.property.name=matchAll])",
].join("");

module.exports = defineConfig([
  globalIgnores([
    "**/.expo/",
    "**/dist/",
    "**/expo-env.d.ts",
    "android/",
    "ios/",
    "playwright-report/",
    "test-results/",
  ]),
  expoConfig,
  {
    name: "layers",
    rules: { "import/no-restricted-paths": ["error", { zones }] },
  },
  {
    name: "typed source",
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**", "e2e/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    name: "code that runs on a phone",
    files: [...APP_CODE, "dev/**"],
    ignores: ["dev/server/**", "dev/start.ts"],
    rules: {
      "no-restricted-globals": [
        "error",
        { name: "crypto", message: `${NOT_IN_HERMES} Use expo-crypto.` },
        { name: "Iterator", message: NOT_IN_HERMES },
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_FROM_HERMES.map((missing) => ({ ...missing, message: NOT_IN_HERMES })),
        {
          property: "localeCompare",
          message: "Hermes builds a collator on each call. Keep one Intl.Collator.",
        },
      ],
      "no-restricted-syntax": ["error", { selector: ITERATOR_HELPER, message: NOT_IN_HERMES }],
      "no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "react-native",
              importNames: ["Alert"],
              message: "It does nothing in a browser. Use our own dialog.",
            },
          ],
          patterns: [{ group: ["@react-navigation/*"], message: "Import it from expo-router." }],
        },
      ],
    },
  },
  {
    name: "users' text never reaches the phone's log",
    files: APP_CODE,
    rules: { "no-console": "error" },
  },
  {
    name: "the contract runs on a server installed without the app",
    files: ["contract/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { regex: "^(?!zod$|\\./)", message: "contract/ imports only zod and its own files." },
          ],
        },
      ],
    },
  },
]);
