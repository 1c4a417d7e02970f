const moduleNameMapper = { '^(designs|dev|domain|server|src|test)/(.*)$': '<rootDir>/$1/$2' };

/** Tests that render (`.test.tsx`) run once for each phone platform. */
const phoneProject = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/__tests__/**/*.test.tsx'],
    transform: {
        '\\.[jt]sx?$': [
            'babel-jest',
            {
                presets: ['expo/internal/babel-preset'],
                caller: { name: 'metro', bundler: 'metro', platform },
            },
        ],
    },
    // These presets would pick uuid's ES modules, which Jest cannot load.
    moduleNameMapper: { ...moduleNameMapper, '^uuid$': require.resolve('uuid') },
});

const nodeProject = (displayName, files) => ({
    displayName,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/${files}`],
    transform: {
        '\\.tsx?$': [
            'babel-jest',
            {
                configFile: false,
                presets: ['@babel/preset-typescript'],
                plugins: ['@babel/plugin-transform-modules-commonjs'],
            },
        ],
    },
    moduleNameMapper,
});

module.exports = {
    testTimeout: 60_000,
    projects: [
        nodeProject('node', '**/__tests__/**/*.test.ts'),
        phoneProject('ios'),
        phoneProject('android'),
        nodeProject('release', 'test/release/*.test.ts'),
    ],
};
