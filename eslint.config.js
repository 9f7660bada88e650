const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const jest = require("eslint-plugin-jest");
const typescript = require("typescript-eslint");

const SCREEN_LAYERS = [
  "components",
  "hooks",
  "actions",
  "state",
  "services",
  "ui",
  "theme",
  "domain",
];

/** What each part of src/ may import, besides itself. */
const LAYERS = {
  "App.tsx": SCREEN_LAYERS,
  app: SCREEN_LAYERS,
  components: ["hooks", "actions", "state", "ui", "theme", "domain"],
  hooks: ["actions", "db", "state", "services", "ui", "domain"],
  state: ["services", "domain"],
  actions: ["db", "print", "services", "domain"],
  print: ["theme", "domain"],
  platform: ["services", "db", "domain"],
  services: ["db", "domain"],
  db: ["domain"],
  ui: ["theme"],
  theme: [],
  domain: [],
};

const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: "./src",
    except: [layer, ...allowed].map((name) => `./${name}`),
    message: `src/${layer} may import only: ${allowed.join(", ") || "itself"}.`,
  })),
  { target: "./index.tsx", from: "./src", except: ["./App.tsx", "./platform"] },
  { target: ["./src", "./index.tsx"], from: ["./dev", "./test"] },
  { target: "./dev", from: "./test" },
];

const WHOLE_PACKAGES = ["date-fns", "@expo/vector-icons", "@expo-google-fonts/golos-text"].map(
  (name) => ({ name, message: "Import the one part by its path, or the bundle gets them all." }),
);

const NOT_IN_HERMES = "Hermes, the phone's JavaScript engine, does not have this.";

module.exports = defineConfig([
  globalIgnores(["**/.expo", "**/dist", "ios", "android", "**/expo-env.d.ts"]),
  expo,
  {
    settings: { "import/resolver": { typescript: { project: "./tsconfig.json" } } },
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          alphabetize: { order: "asc", caseInsensitive: true },
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          "newlines-between": "never",
        },
      ],
      "no-nested-ternary": "error",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["index.tsx", "{src,dev}/**/*.{ts,tsx}"],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/switch-exhaustiveness-check": "error",
    },
  },
  {
    files: ["index.tsx", "src/**/*.{ts,tsx}"],
    rules: {
      "no-console": "error",
      "no-restricted-imports": ["error", { paths: WHOLE_PACKAGES }],
      "no-restricted-globals": [
        "error",
        ...["crypto", "Buffer", "Iterator"].map((name) => ({ name, message: NOT_IN_HERMES })),
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: NOT_IN_HERMES },
        { object: "Object", property: "groupBy", message: NOT_IN_HERMES },
        { object: "Map", property: "groupBy", message: NOT_IN_HERMES },
        { object: "Array", property: "fromAsync", message: NOT_IN_HERMES },
        {
          object: "Intl",
          allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"],
          message: NOT_IN_HERMES,
        },
        { object: "Date", property: "now", message: "Ask the clock service." },
        { property: "localeCompare", message: "Use compareNames, which reuses one collator." },
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[regex.flags=/v/]", message: NOT_IN_HERMES },
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: "Ask the clock service.",
        },
        {
          selector:
            "CallExpression[callee.name=/^(commit|deleteWithFiles)/] > :function Identifier[name=/^(services|db)$/]",
          message: "Inside a transaction, use its Change: a second one would wait for ever.",
        },
        {
          selector: "MemberExpression[object.property.name='db'][property.name='write']",
          message: "Write through commit, which also follows up.",
        },
      ],
    },
  },
  {
    files: ["src/{actions,db,domain}/**/*.ts"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: WHOLE_PACKAGES,
          patterns: [{ regex: "^@?(react|expo)", message: "This layer runs under plain Node." }],
        },
      ],
    },
  },
  // A service may answer at once, and still has to keep the asynchronous shape of its interface.
  {
    files: ["{dev,src/platform}/**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/require-await": "off" },
  },
  {
    files: ["test/**/*.{js,ts,tsx}"],
    ignores: ["test/{browser,print}/**"],
    extends: [jest.configs["flat/recommended"]],
  },
]);
