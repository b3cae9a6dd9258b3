/** A value and how strongly one sign on the page speaks for it. */
export type Vote<Value> = [value: Value, weight: number];

export interface Verdict<Value> {
	value: Value;
	weight: number;
	/** Its lead over the next best. */
	margin: number;
}

/** The best supported value; the earlier one on a tie. */
export function tally<Value>(votes: Vote<Value>[]): Verdict<Value> | null {
	const weights = new Map<Value, number>();
	for (const [value, weight] of votes) weights.set(value, (weights.get(value) ?? 0) + weight);
	const [best, next] = [...weights].sort((a, b) => b[1] - a[1]);
	if (!best) return null;
	return { value: best[0], weight: best[1], margin: best[1] - Math.max(0, next?.[1] ?? 0) };
}

/** Each value once, with its strongest vote, so that repeating a line proves nothing. */
export function strongest<Value>(votes: Vote<Value>[]): Vote<Value>[] {
	const weights = new Map<Value, number>();
	for (const [value, weight] of votes)
		weights.set(value, Math.max(weights.get(value) ?? 0, weight));
	return [...weights];
}
