// Ways into what fast-xml-parser returns, where an element is a list only if it occurs twice.

const childOf = (node: unknown, name: string): unknown =>
	typeof node === 'object' && node !== null ? Reflect.get(node, name) : undefined;

/** Every node under a path such as `Party/Name`. A step may offer several names: `New|Old`. */
export const all = (node: unknown, path: string): unknown[] =>
	path
		.split('/')
		.map((step) => step.split('|'))
		.reduce(
			(nodes, names) => nodes.flatMap((each) => names.flatMap((name) => childOf(each, name) ?? [])),
			[node],
		);

export const textOf = (node: unknown): unknown => childOf(node, '#text') ?? node;

export const textsAt = (node: unknown, path: string): string[] =>
	all(node, path)
		.map(textOf)
		.filter((text) => typeof text === 'string');

/** The first text under any of the paths, or ''. */
export const textAt = (node: unknown, ...paths: string[]): string =>
	paths.flatMap((path) => textsAt(node, path)).find(Boolean) ?? '';
