const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const sourceFiles = ['**/*.ts', '**/*.tsx'];
const testFiles = ['**/*.test.ts', '**/*.test.tsx', 'src/testing/**', 'e2e/**'];
const nonTextElement = ":matches(JSXFragment, JSXElement[openingElement.name.name!='Text'])";

module.exports = defineConfig([
  globalIgnores([
    'src/api/',
    'server/',
    'android/',
    'ios/',
    '**/dist/',
    '**/.expo/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    files: sourceFiles,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The type checker reports the same errors without parsing every dependency again.
      'import/namespace': 'off',
      'no-restricted-syntax': [
        'error',
        {
          // A space between tags, bare or as {' '}, is a string. The preview renders it without error.
          selector: `${nonTextElement} > JSXText[value=/^ +$/], ${nonTextElement} > JSXExpressionContainer > Literal[value=' ']`,
          message: 'React Native rejects a string outside a Text component.',
        },
      ],
    },
  },
  {
    // Tests are outside tsconfig.json, so rules that need type information skip them.
    files: sourceFiles,
    ignores: testFiles,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-unnecessary-type-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^\\.{1,2}/(.*/)?(dev|testing|e2e)/',
              message: 'Production code must not import development or test code.',
            },
          ],
        },
      ],
    },
  },
  {
    // These files run in Node, where Metro does not inline environment variables.
    files: ['app.config.ts', 'scripts/**', 'e2e/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // Playwright fixtures destructure their dependencies, even when they have none.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
