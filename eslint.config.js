const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TESTS = ['**/__tests__/**', 'test/**'];

const zonePlugin = {
    group: ['dayjs/plugin/timezone'],
    message: 'It gives wrong minutes on Hermes. Use domain/time/zone.',
};

/** Built-ins that TypeScript, Node and browsers all accept, and that throw on a phone. */
const NOT_ON_HERMES = [
    ...['toSorted', 'isSubsetOf', 'isSupersetOf', 'isDisjointFrom', 'symmetricDifference'].map(
        (property) => ({ property }),
    ),
    ...['union', 'intersection'].map((property) => ({ property, allowObjects: ['z'] })),
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Array', property: 'fromAsync' },
    { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
    { object: 'crypto' },
].map((builtIn) => ({ ...builtIn, message: 'Hermes, the phones’ engine, does not have it.' }));

/** Imports run one way: `files` may not import from the layers or packages in `above`. */
function layer(files, above) {
    const direction = {
        regex: `^(${[...above, 'app', 'dev', 'test'].join('|')})(/|$)`,
        message: 'Imports run one way; see docs/architecture.md.',
    };
    const roots = { regex: '^(\\.\\./){2}', message: 'Import other areas from their root.' };
    return {
        files,
        ignores: TESTS,
        rules: { 'no-restricted-imports': ['error', { patterns: [zonePlugin, direction, roots] }] },
    };
}

module.exports = defineConfig(
    { ignores: ['dist', 'ios', 'android', '**/.expo', '**/expo-env.d.ts', 'test/scratch'] },
    expo,
    {
        rules: {
            'no-restricted-imports': ['error', { patterns: [zonePlugin] }],
            'react-hooks/exhaustive-deps': 'error',
            // The compiler already checks these, and the plugin does so by parsing node_modules.
            'import/default': 'off',
            'import/named': 'off',
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            'import/no-unresolved': 'off',
        },
    },
    { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TESTS,
        extends: [typescript.configs.recommendedTypeChecked],
        languageOptions: { parserOptions: { project: './tsconfig.json' } },
        rules: {
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/explicit-module-boundary-types': 'error',
            '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
        },
    },
    layer(['index.ts', 'src/**', 'app/**'], ['server']),
    layer(['src/features/**'], ['server', 'src/components']),
    layer(['src/context/**'], ['server', 'src/components', 'src/features']),
    layer(
        ['src/{store,api,services,locales}/**'],
        ['server', 'src/components', 'src/features', 'src/context'],
    ),
    layer(['designs/**'], ['server', 'src']),
    layer(['server/**'], ['src', 'designs']),
    layer(['domain/**'], ['server', 'src', 'designs', 'react.*', 'expo.*', 'pg', 'drizzle-orm']),
    {
        files: ['index.ts', '{app,designs,domain,src}/**'],
        ignores: [...TESTS, '**/*.web.*'],
        rules: { 'no-restricted-properties': ['error', ...NOT_ON_HERMES] },
    },
    {
        files: ['src/components/**'],
        ignores: TESTS,
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector: 'MemberExpression[object.name="records"][property.name="save"]',
                    message: 'A write is a named hook in src/features.',
                },
            ],
        },
    },
    {
        files: ['domain/**'],
        ignores: TESTS,
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector: [
                        'NewExpression[callee.name="Date"][arguments.length=0]',
                        'MemberExpression[object.name="Date"][property.name="now"]',
                    ].join(','),
                    message: 'Rules take the time as an argument.',
                },
            ],
        },
    },
);
