const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Each layer with the layers that it may import. */
const LAYERS = {
  core: [],
  i18n: ['core'],
  storage: ['core'],
  platform: [],
  documents: ['core', 'i18n'],
  state: ['core', 'i18n', 'storage', 'platform'],
  ui: ['platform'],
  features: ['core', 'i18n', 'documents', 'state', 'platform', 'ui'],
  app: ['features'],
  cli: ['core', 'i18n', 'documents'],
};
const FREE_OF_REACT = ['core', 'i18n', 'documents', 'cli'];
/** The folders of src/features. Each may import those before it. */
const FEATURES = [
  ...['shared', 'pictures', 'backup', 'shell', 'project'],
  ...['building', 'equipment', 'draft', 'basis', 'rooms', 'network', 'diagram'],
  ...['overview', 'projects', 'wizard', 'calculators', 'settings'],
  ...['purchasing', 'quotes', 'products', 'parts', 'offers', 'share'],
];

function layerPatterns(layer) {
  const allowed = LAYERS[layer];
  const barred = Object.keys(LAYERS).filter((other) => other !== layer && !allowed.includes(other));
  const patterns = [
    { regex: `^@/(${barred.join('|')})(/|$)`, message: `${layer} may import only: ${allowed.join(', ') || 'itself'}.` },
    { regex: '^\\.\\./\\.\\./', message: 'Import from further away by its @/ path.' },
    { regex: '^lucide-react-native$', message: 'Import lucide-react-native/icons/NAME: Metro bundles a whole index.' },
  ];
  if (FREE_OF_REACT.includes(layer)) patterns.push({ regex: '^(react|expo|mobx)', message: `${layer} runs anywhere.` });
  return patterns;
}

const importRule = (folder, patterns) => ({
  files: [`src/${folder}/**`],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const layerRules = Object.keys(LAYERS).map((layer) => importRule(layer, layerPatterns(layer)));
const featureRules = FEATURES.map((feature, index) =>
  importRule(`features/${feature}`, [
    ...layerPatterns('features'),
    {
      regex: `^(@/features|\\.\\.)/(?!(${FEATURES.slice(0, index).join('|')})/)`,
      message: `${feature} may import only the folders before it in FEATURES (eslint.config.js).`,
    },
  ]),
);

const MISSING_ON_HERMES = ['toSorted', 'groupBy', 'PluralRules', 'formatToParts'].map((property) => ({
  property,
  message: 'Hermes, the engine on phones, lacks it.',
}));

module.exports = defineConfig([
  { ignores: ['build', '**/dist', '**/.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    rules: {
      // tsc checks these, and far faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  ...layerRules,
  ...featureRules,
  {
    files: ['src/core/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: 'The core has no clock.' },
        { selector: 'MemberExpression[object.name="Date"][property.name="now"]', message: 'The core has no clock.' },
        { selector: 'MemberExpression[object.name="Math"][property.name="random"]', message: 'The core is pure.' },
      ],
    },
  },
  {
    files: ['*.js', 'scripts/**', 'bench/**', 'tests/**'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright reads a fixture's needs from its parameter's pattern, also when it has none.
  { files: ['tests/e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
]);
