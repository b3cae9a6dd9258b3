const node = require('./__tests__/support/nodeProject');

module.exports = {
	testTimeout: 60000,
	projects: [
		{
			...node,
			displayName: 'node',
			testMatch: ['<rootDir>/__tests__/{domain,server,templates,locales}/**/*.test.ts'],
		},
	],
};
