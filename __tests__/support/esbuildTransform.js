const { transformSync } = require('esbuild');

module.exports = {
	process: (source, file) =>
		transformSync(source, {
			loader: file.endsWith('.ts') ? 'ts' : 'js',
			format: 'cjs',
			target: 'node20',
			sourcefile: file,
			sourcemap: true,
			supported: { 'dynamic-import': false },
			define: { 'import.meta.dirname': '__dirname', 'import.meta.filename': '__filename' },
		}),
};
