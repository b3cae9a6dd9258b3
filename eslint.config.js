const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const APP = ['app', 'components', 'hooks', 'context', 'utils'];
const BACKEND = ['server', 'db', 'templates'];
const filesIn = (folders) => folders.map((folder) => `${folder}/**/*.{ts,tsx}`);
const importsOf = (folders) => folders.map((folder) => `@/${folder}/*`);
const forbid = (...patterns) => ({
	'@typescript-eslint/no-restricted-imports': [
		'error',
		{ patterns: [{ group: ['../*'], message: 'Import through @/.' }, ...patterns] },
	],
});

module.exports = defineConfig([
	{ ignores: ['dist', '.expo', '.cache', 'public/generated', 'test-results', 'playwright-report'] },
	expo,
	{
		rules: {
			// tsc and Jest already resolve every import, and far faster.
			'import/namespace': 'off',
			'import/no-unresolved': 'off',
			'import/no-named-as-default': 'off',
			'import/no-named-as-default-member': 'off',
		},
	},
	{
		files: filesIn([...APP, ...BACKEND, 'domain', 'scripts']),
		rules: {
			'@typescript-eslint/no-explicit-any': 'error',
			'@typescript-eslint/no-non-null-assertion': 'error',
		},
	},
	{
		files: filesIn(['domain']),
		rules: {
			...forbid({
				group: [...importsOf([...APP, ...BACKEND]), 'node:*', 'react', 'react-*', 'expo*'],
				message: 'The domain is pure: it imports neither the app nor the server.',
			}),
			'no-restricted-syntax': [
				'error',
				{
					selector:
						"NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
					message: 'The domain has no clock: take the time as an argument.',
				},
			],
		},
	},
	{
		files: filesIn(APP),
		rules: {
			...forbid({
				group: importsOf(BACKEND),
				allowTypeImports: true,
				message: 'The app imports only types from the server.',
			}),
			'no-restricted-syntax': [
				'error',
				{ selector: 'JSXText[value=/[A-Za-z]{2}/]', message: 'Text goes through i18next.' },
				{
					selector: "MemberExpression[object.name='Alert']",
					message: 'Alert does nothing on the web: use Dialog.',
				},
			],
		},
	},
	{
		files: filesIn(BACKEND),
		rules: forbid({ group: importsOf(APP), message: 'The server does not import the app.' }),
	},
	{
		files: ['__tests__/**/*.js', '__mocks__/**/*.js', '*.config.js'],
		languageOptions: { globals: { jest: 'readonly', __dirname: 'readonly' } },
	},
]);
