const aliases = {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
};

/** Pure modules run once, in plain Node. */
const unitProject = {
    displayName: 'unit',
    testMatch: ['<rootDir>/{src,test,dev,scripts}/**/*.test.ts'],
    testPathIgnorePatterns: ['<rootDir>/src/services/'],
    transform: { '\\.ts$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
    moduleNameMapper: aliases,
    setupFiles: ['<rootDir>/test/seeded-random.ts'],
};

/** Screens and device adapters run once for each platform. */
function createPlatformProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
        moduleNameMapper: {
            ...aliases,
            '^lucide-react-native/icons/(.*)$':
                '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
            '^react-native-gesture-handler/ReanimatedSwipeable$':
                '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
        },
        setupFiles: ['<rootDir>/test/seeded-random.ts', '<rootDir>/test/library-mocks.ts'],
        setupFilesAfterEnv: ['<rootDir>/test/fail-on-console.ts'],
    };
}

module.exports = {
    projects: [unitProject, createPlatformProject('ios'), createPlatformProject('android')],
    // The first screen test transforms the whole app when the cache is cold.
    testTimeout: 120_000,
};
