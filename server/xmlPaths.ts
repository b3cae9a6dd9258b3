// Ways into what fast-xml-parser returns, where an element is a list only if it occurs twice.

const childOf = (node: unknown, name: string): unknown =>
	typeof node === 'object' && node !== null ? Reflect.get(node, name) : undefined;

const stepsByPath = new Map<string, string[][]>();

/** A statement asks for the same few paths in each of thousands of entries. */
function stepsOf(path: string): string[][] {
	const steps = stepsByPath.get(path) ?? path.split('/').map((step) => step.split('|'));
	stepsByPath.set(path, steps);
	return steps;
}

function collect(node: unknown, steps: string[][], depth: number, found: unknown[]): unknown[] {
	const names = steps[depth];
	if (Array.isArray(node)) for (const each of node) collect(each, steps, depth, found);
	else if (node === undefined) return found;
	else if (names) for (const name of names) collect(childOf(node, name), steps, depth + 1, found);
	else found.push(node);
	return found;
}

/** Every node under a path such as `Party/Name`. A step may offer several names: `New|Old`. */
export const all = (node: unknown, path: string): unknown[] => collect(node, stepsOf(path), 0, []);

export const textOf = (node: unknown): unknown => childOf(node, '#text') ?? node;

export const textsAt = (node: unknown, path: string): string[] =>
	all(node, path)
		.map(textOf)
		.filter((text) => typeof text === 'string');

/** The first text under any of the paths, or ''. */
export const textAt = (node: unknown, ...paths: string[]): string =>
	paths.flatMap((path) => textsAt(node, path)).find(Boolean) ?? '';
