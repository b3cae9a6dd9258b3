/** Jest settings for everything that runs in Node: domain, server and conformance tests. */
module.exports = {
	testEnvironment: 'node',
	moduleNameMapper: {
		'^@/(.*)$': '<rootDir>/$1',
		// It declares an entry point for `import` only.
		'^lib-fints$': '<rootDir>/node_modules/lib-fints/dist/index.js',
	},
	modulePathIgnorePatterns: ['<rootDir>/dist/'],
	setupFiles: ['<rootDir>/__tests__/support/nodeSetup.js'],
	transform: { '\\.(ts|js|mjs)$': '<rootDir>/__tests__/support/esbuildTransform.js' },
	// The exceptions are published as ES modules only.
	transformIgnorePatterns: [
		'/node_modules/(?!(any-ascii|env-paths|iconv-lite|is-safe-filename|lib-fints)/)',
	],
};
