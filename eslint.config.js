const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** For each directory of src/, the other directories of src/ that it may import. */
const ALLOWED_IMPORTS = {
  components: ['hooks', 'context', 'services', 'domain', 'theme', 'i18n'],
  platform: ['components', 'hooks', 'context', 'services', 'domain', 'theme', 'i18n'],
  hooks: ['context', 'services', 'domain', 'theme', 'i18n'],
  context: ['services', 'domain', 'theme', 'i18n'],
  theme: ['domain'],
  i18n: ['domain'],
  services: ['domain'],
  domain: [],
};
const LAYERS = Object.keys(ALLOWED_IMPORTS);

const SRC_PREFIX = '^(@/|\\./|(\\.\\./)+)(src/)?';

function banLayers(allowedLayers, prefix = SRC_PREFIX) {
  const bannedLayers = LAYERS.filter((layer) => !allowedLayers.includes(layer));
  return {
    regex: `${prefix}(${bannedLayers.join('|')})(/|$)`,
    caseSensitive: true,
    message: `This file may import only these directories of src/: ${allowedLayers.join(', ')}.`,
  };
}

function banRootDirectories(directories) {
  return {
    regex: `^(@/|\\./)?(\\.\\./)*(${directories.join('|')})/`,
    caseSensitive: true,
    message: `This file may not import from: ${directories.join(', ')}.`,
  };
}

const APP_BANS = [banRootDirectories(['dev', 'tests', 'app', 'functions', 'operator'])];

const EXTRA_BANS = {
  platform: [
    {
      regex: `${SRC_PREFIX}components/(?!ui(/|$))`,
      message: 'Of src/components, src/platform may import only ui.',
    },
  ],
  domain: [
    {
      regex: '^(@?(react|expo|firebase|tamagui)|@tanstack/|zustand|node:)',
      message: 'src/domain is pure TypeScript, shared by the app and the server.',
    },
  ],
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const HERMES_MESSAGE = "Hermes's Intl support is partial and varies by device: use src/i18n.";
const TO_LOCALE_BAN = {
  selector: 'MemberExpression[property.name=/^toLocale/]',
  message: HERMES_MESSAGE,
};
const RECENT_API_MESSAGE = 'Node and Chromium have this API, but Hermes may lack it.';
const RECENT_METHODS = 'toSorted|groupBy|fromAsync|withResolvers|isWellFormed|toWellFormed';
const RECENT_GLOBALS = ['crypto', 'Iterator', 'FinalizationRegistry', 'localStorage'];
const HERMES_BANS = [
  TO_LOCALE_BAN,
  {
    selector: `MemberExpression[property.name=/^(${RECENT_METHODS})$/], Literal[regex.flags=/v/]`,
    message: RECENT_API_MESSAGE,
  },
];
const CURRENT_TIME_BAN = {
  selector: [
    "MemberExpression[object.name='Date'][property.name='now']",
    "NewExpression[callee.name='Date'][arguments.length=0]",
  ].join(', '),
  message: 'src/domain takes the current time as a parameter.',
};

const JEST_GLOBALS = 'afterAll afterEach beforeAll beforeEach describe expect it jest test';

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    'android/',
    'ios/',
    'dist/',
    'functions/lib/',
    'dev/.build/',
    'dev/.data/',
  ]),
  expoConfig,
  {
    // These rules parse every imported package, and tsc reports the same errors.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },

  restrictImports(['index.ts', 'app.config.ts'], APP_BANS),
  restrictImports(
    ['app/**', 'src/*.{ts,tsx}'],
    [...APP_BANS, banLayers(['components', ...ALLOWED_IMPORTS.components])],
  ),
  LAYERS.map((layer) =>
    restrictImports(
      [`src/${layer}/**`],
      [...APP_BANS, banLayers([layer, ...ALLOWED_IMPORTS[layer]]), ...(EXTRA_BANS[layer] ?? [])],
    ),
  ),
  restrictImports(
    ['functions/src/**', 'operator/**'],
    [banRootDirectories(['dev', 'tests', 'app']), banLayers(['domain'], '^(@|(\\.\\./)+src)/')],
  ),

  {
    files: ['index.ts', 'app/**', 'src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'Intl', message: HERMES_MESSAGE },
        ...RECENT_GLOBALS.map((name) => ({ name, message: RECENT_API_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', ...HERMES_BANS],
    },
  },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-syntax': ['error', ...HERMES_BANS, CURRENT_TIME_BAN] },
  },
  {
    files: ['tests/**'],
    languageOptions: {
      globals: Object.fromEntries(JEST_GLOBALS.split(' ').map((name) => [name, 'readonly'])),
    },
  },
]);
