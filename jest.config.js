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
    moduleNameMapper,
});

module.exports = {
    testTimeout: 60_000,
    projects: [
        {
            displayName: 'node',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/**/__tests__/**/*.test.ts'],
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
        },
        phoneProject('ios'),
        phoneProject('android'),
    ],
};
