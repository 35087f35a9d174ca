const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
    routes: ['screens'],
    screens: ['hooks', 'stores', 'components', 'theme', 'domain'],
    hooks: ['stores', 'theme', 'domain'],
    stores: ['storage', 'services', 'domain'],
    storage: ['services', 'domain'],
    services: ['domain'],
    components: ['theme', 'domain'],
    theme: ['domain'],
    domain: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const barrelImports = ['lodash', 'lucide-react-native', '@expo-google-fonts/inter'].map((name) => ({
    name,
    allowTypeImports: true,
    message: 'Import by path: Metro bundles the whole barrel.',
}));

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'android', 'ios', 'build']),
    expoConfig,
    prettierConfig,
    {
        settings: { 'import/resolver': { typescript: true } },
        rules: {
            eqeqeq: 'error',
            'no-nested-ternary': 'error',
            'import/order': [
                'error',
                {
                    groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
                    pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
                    pathGroupsExcludedImportTypes: [],
                    'newlines-between': 'always',
                    alphabetize: { order: 'asc' },
                },
            ],
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/no-explicit-any': 'error',
            'no-restricted-imports': ['error', { paths: barrelImports }],
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            '@typescript-eslint/no-non-null-assertion': 'error',
            'import/no-restricted-paths': [
                'error',
                { zones: [...layerZones, { target: './src', from: ['./dev', './test'] }] },
            ],
        },
    },
    {
        files: ['src/**/*.{ts,tsx}'],
        rules: {
            'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'],
        },
    },
    {
        files: ['src/domain/**/*.ts'],
        rules: {
            'no-restricted-imports': [
                'error',
                { paths: barrelImports, patterns: [{ regex: '^(react|expo)(-|/|$)' }] },
            ],
        },
    },
]);
