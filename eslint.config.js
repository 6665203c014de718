const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

// Each directory of src/ may import only the listed directories, and its own files by relative path.
const ALLOWED_IMPORTS = {
  app: ['features', 'components', 'data', 'lib'],
  features: ['components', 'data', 'api', 'platform', 'domain', 'lib'],
  components: ['components', 'data', 'api', 'platform', 'domain', 'lib'],
  'components/ui': ['components/ui', 'lib'],
  data: ['data', 'api', 'platform', 'domain', 'lib'],
  api: ['api', 'generated'],
  platform: ['platform', 'domain'],
  domain: ['domain', 'generated'],
  lib: ['lib'],
};

const LAYER_BY_RELATIVE_PATH = `^(\\.\\./)+(${Object.keys(ALLOWED_IMPORTS).join('|')}|dev|test)/`;

function buildImportRules([directory, allowedDirectories]) {
  const patterns = [
    {
      regex: `^@/(?!(${allowedDirectories.join('|')})/)`,
      message: `src/${directory} may import only from: ${allowedDirectories.join(', ')}.`,
    },
    { regex: '^@test/', message: 'Shipped code cannot import test code.' },
    { regex: '^(lucide-react-native|date-fns)$', message: 'Import one module of this package.' },
    {
      regex: directory === 'lib' ? LAYER_BY_RELATIVE_PATH : '^\\.\\./',
      message: 'Use @/ to leave a directory.',
    },
  ];

  return {
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['build', 'dev/preview/dist', 'android', 'ios', '**/.expo', 'src/generated']),
  expoConfig,
  { rules: { curly: 'error', eqeqeq: 'error' } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // TypeScript checks these, and much faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/lib/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
        {
          selector: 'Property[key.name=/^(fontSize|borderRadius)$/][value.type="Literal"]',
          message: 'Take font sizes and radii from the theme.',
        },
      ],
    },
  },
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  Object.entries(ALLOWED_IMPORTS).map(buildImportRules),
]);
