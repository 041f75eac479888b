const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@generated/(.*)$': '<rootDir>/generated/$1',
  // Metro uses this package's source; its CommonJS build has worklets that Babel cannot process.
  '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
  '^unpdf/pdfjs$': '<rootDir>/node_modules/unpdf/dist/pdfjs.mjs',
};

/** A project that runs in plain Node, without React Native. */
function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    moduleNameMapper,
    transform: { '\\.(m?js|tsx?)$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
    transformIgnorePatterns: ['/node_modules/(?!(unpdf|expo)/)'],
  };
}

/** A project that renders components under the Jest preset of `platform`. */
function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const libraryTransform = preset.transform['\\.[jt]sx?$'];
  // Tests run the React Compiler's output for the app's own code, as Metro does.
  const appTransform = [
    'babel-jest',
    { caller: { ...libraryTransform[1].caller, supportsReactCompiler: true } },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.tsx'],
    moduleNameMapper,
    transform: { '^(?!.*node_modules).*\\.tsx?$': appTransform, '\\.mjs$': libraryTransform },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(unpdf|@gorhom|'),
    ),
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject('node', ['<rootDir>/{src,dev,scripts,server,tests/integration}/**/*.test.ts']),
    createNodeProject('published', ['<rootDir>/tests/published/**/*.test.ts']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('browser', ['<rootDir>/tests/e2e/**/*.test.ts']),
  ],
};
