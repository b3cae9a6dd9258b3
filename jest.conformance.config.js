module.exports = {
	...require('./__tests__/support/nodeProject'),
	testTimeout: 600000,
	testMatch: ['<rootDir>/__tests__/conformance/**/*.test.ts'],
};
