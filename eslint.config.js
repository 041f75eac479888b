const fs = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

/** Each layer may import only the layers after it. */
const LAYERS = ['navigation', 'providers', 'features', 'components', 'theme', 'store', 'services', 'domain'];

const featureNames = fs.readdirSync(path.join(__dirname, 'src/features'));

const importZones = [
  { target: './src', from: ['./dev', './tests', './scripts', './server'] },
  { target: './index.ts', from: './dev' },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
    message: `src/${layer} may import only the layers below it.`,
  })),
  ...featureNames.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
    message: 'Code that two features share belongs in a lower layer.',
  })),
];

const missingOnHermes = 'Hermes does not implement this API.';
const restrictedProperties = [
  { property: 'toSorted', message: missingOnHermes },
  { property: 'formatToParts', message: missingOnHermes },
  { object: 'Object', property: 'groupBy', message: missingOnHermes },
  { object: 'Map', property: 'groupBy', message: missingOnHermes },
  ...['RelativeTimeFormat', 'ListFormat', 'PluralRules', 'Segmenter', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
    message: missingOnHermes,
  })),
  { object: 'Alert', property: 'alert', message: 'Use ConfirmSheet.' },
];
const iteratorHelperCall = {
  selector:
    'CallExpression[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!="Object"][callee.property.name=/^(map|filter|reduce|some|every|find|flatMap|forEach|take|drop|toArray)$/]',
  message: 'Hermes does not implement iterator helpers; spread the iterator into an array first.',
};
const textOutsideTextElement = {
  selector:
    ':matches(JSXElement:not([openingElement.name.name=/Text$|^Footnote$/]), JSXFragment) > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/])',
  message: 'React Native renders a string only inside Text; the browser preview and Jest accept it anywhere.',
};

const restrictedImportPaths = [
  { name: 'date-fns', message: 'Import date-fns/<function>; the index evaluates every function at launch.' },
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'generated/', 'ios/', 'android/', 'screenshots/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict.at(-1)],
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // tsc checks both; these rules parse every imported package again.
      'import/namespace': 'off',
      'import/export': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-imports': ['error', { paths: restrictedImportPaths }],
      'no-restricted-properties': ['error', ...restrictedProperties],
      'no-restricted-syntax': ['error', iteratorHelperCall, textOutsideTextElement],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: missingOnHermes },
        { name: 'Iterator', message: missingOnHermes },
        { name: '__DEV__', message: 'The dev entry point passes in whatever differs in development.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: restrictedImportPaths,
          patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', 'zustand', '@generated/*'],
        },
      ],
      'no-restricted-syntax': [
        'error',
        iteratorHelperCall,
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'The domain layer takes the current date as a parameter.',
        },
      ],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
