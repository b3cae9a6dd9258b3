const node = require('./__tests__/support/nodeProject');

module.exports = {
	testTimeout: 60000,
	projects: [
		{
			...node,
			displayName: 'node',
			testMatch: ['<rootDir>/__tests__/{domain,server,templates,locales}/**/*.test.ts'],
		},
		{
			displayName: 'app',
			preset: 'jest-expo/android',
			testMatch: ['<rootDir>/__tests__/app/**/*.test.{ts,tsx}'],
			moduleNameMapper: { '\\.css$': '<rootDir>/__mocks__/empty.js', ...node.moduleNameMapper },
			modulePathIgnorePatterns: node.modulePathIgnorePatterns,
			setupFiles: ['<rootDir>/__mocks__/nativeModules.js'],
		},
	],
};
