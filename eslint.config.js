const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');
const { readdirSync } = require('node:fs');

/** A layer may import only those after it. */
const LAYERS = [
  'app',
  'features',
  'navigation',
  'components',
  'state',
  'services',
  'design-system',
  'domain',
];

const ban = (regex, message, extra) => ({ regex, message, ...extra });
const typesAllowed = { allowTypeImports: true };

const everywhereInTheApp = [
  ban('(^|\\./)(dev|tests|functions)/', 'The app knows nothing of dev/, tests or server code.'),
  ban(
    `^(\\.\\./){2,}(${LAYERS.filter((layer) => layer !== 'components').join('|')})/`,
    'Use "@/".',
  ),
  ban('^lucide-react-native$', 'Import single icons: lucide-react-native/icons/pen.', typesAllowed),
  ban('^date-fns$', 'Import single functions: date-fns/addDays.', typesAllowed),
];
const firebase = ban('^firebase(/|$)', 'Only src/services talks to Firebase.');
const outsideTheDomain = ban('^(react|expo|@react|@expo)', 'The domain is plain TypeScript.');

function layerRules(layer, files, ...extraBans) {
  const above = ['App', ...LAYERS.slice(0, LAYERS.indexOf(layer))];
  const patterns = [
    ...everywhereInTheApp,
    ban(`^@/(${above.join('|')})(/|$)`, `Imports run downwards: ${LAYERS.join(' > ')}.`),
    ...(layer === 'services' ? [] : [firebase]),
    ...extraBans,
  ];
  return { files: [files], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const features = readdirSync(`${__dirname}/src/features`);
const featureRules = features.map((feature) =>
  layerRules(
    'features',
    `src/features/${feature}/**`,
    ban('^@/features/[^/]+/', 'Use another feature through its index, and your own by "./".'),
    ban(`^@/features/${feature}$`, 'Import your own feature by a relative path.'),
  ),
);

const outsideText =
  ':matches(JSXFragment, JSXElement:not([openingElement.name.name=/^(Text|Heading|TSpan)$/]))';
const writtenText = ':matches(Literal[value=type(string)], TemplateLiteral, [callee.name="t"])';
const strayText = [
  // JSX drops white space only where it holds a line break.
  'JSXText[value=/\\S|^ +$/]',
  `JSXExpressionContainer > ${writtenText}`,
  `JSXExpressionContainer > :matches(LogicalExpression, ConditionalExpression) > ${writtenText}`,
].map((text) => ({
  selector: `${outsideText} > ${text}`,
  message: 'Text outside a <Text> is an error on phones.',
}));

const missingFromHermes = 'Hermes, the JavaScript engine on phones, lacks this.';

module.exports = defineConfig(
  globalIgnores([
    '**/node_modules',
    '**/.expo',
    'build',
    'dist',
    'functions/lib',
    'assets/generated',
    'test-results',
    'playwright-report',
    'bench/**/results',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } },
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  { files: ['**/*.js', 'tests/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/**'],
    // These run only in a browser or a WebView.
    ignores: ['**/*.web.{ts,tsx}', 'src/**/page/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'WebAssembly'].map((name) => ({ name, message: missingFromHermes })),
        ...['window', 'document', 'localStorage', 'navigator'].map((name) => ({
          name,
          message: 'Browser code belongs in a .web file.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'RelativeTimeFormat', 'PluralRules', 'formatToParts'].map(
          (property) => ({ property, message: missingFromHermes }),
        ),
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/api/*.api.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ObjectExpression > Property[key.name="collection"]',
          message: 'Write queries in src/services/api, where a test finds the index of each.',
        },
        ...strayText,
      ],
    },
  },
  ...['app', 'navigation', 'components', 'state', 'services'].map((layer) =>
    layerRules(layer, `src/${layer}/**`),
  ),
  layerRules('design-system', 'src/design-system/**', ban('^@/', 'It imports nothing of ours.')),
  layerRules('domain', 'src/domain/**', outsideTheDomain),
  ...featureRules,
  {
    files: ['functions/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [ban('^@/(?!domain/)', 'Functions share only src/domain with the app.')] },
      ],
    },
  },
);
