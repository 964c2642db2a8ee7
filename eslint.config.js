const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Each layer may import only those after it. */
const LAYERS = ['app', 'components', 'hooks', 'store', 'lib'];

const folders = (names, message) => ({ regex: `^(@/|(\\.\\./)+)(${names.join('|')})/`, message });
const STAND_INS = folders(['dev', 'test'], 'Stand-ins are handed in by an entry point.');
const PLATFORM = folders(['platform'], 'Use the services that the entry point handed in.');
const NATIVE = { regex: '^(@?react|@?expo|zustand$)', message: 'This layer is plain TypeScript.' };
const above = (layer) =>
  folders(LAYERS.slice(0, LAYERS.indexOf(layer)), `Imports run one way: ${LAYERS.join(' → ')}.`);

const forbid = (files, patterns) => ({
  files: [files],
  ignores: ['**/*.test.ts'],
  rules: { 'no-restricted-imports': ['error', { patterns: [STAND_INS, ...patterns] }] },
});

const TEXT_PROP =
  '/^(title|subtitle|body|hint|placeholder|error|(aria-)?label|\\w+Label|accessibilityHint)$/';
const WORDS =
  ':matches(Literal[value=/[A-Za-z]{2}/][raw=/^[^tfn]/], TemplateLiteral:has(> TemplateElement[value.raw=/[A-Za-z]{2}/]))';
const SHOWN = `:matches(JSXElement, JSXFragment, JSXAttribute[name.name=${TEXT_PROP}]) > JSXExpressionContainer`;
const LITERAL_TEXT = [
  'JSXText[value=/[A-Za-z]/]',
  `:matches(JSXAttribute[name.name=${TEXT_PROP}], Property[key.name='label']) > ${WORDS}`,
  `${SHOWN} > ${WORDS}`,
  `${SHOWN} > :matches(ConditionalExpression, LogicalExpression) > ${WORDS}`,
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'build/', 'android/', 'ios/', 'test-results/', '**/expo-env.d.ts']),
  expo,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['{src,dev}/**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  forbid('src/**', []),
  forbid('src/app/**', [PLATFORM]),
  forbid('src/components/**', [PLATFORM, above('components')]),
  forbid('src/hooks/**', [PLATFORM, above('hooks')]),
  forbid('src/store/**', [PLATFORM, above('store'), NATIVE]),
  forbid('src/lib/**', [PLATFORM, above('lib'), NATIVE]),
  forbid('src/platform/**', [above('lib')]),
  {
    files: ['src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...LITERAL_TEXT.map((selector) => ({ selector, message: 'Text that users see comes from t().' })),
      ],
    },
  },
  // Playwright reads a fixture's needs from this pattern, even when it has none.
  { files: ['test/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
]);
