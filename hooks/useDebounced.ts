import { useEffect, useState } from 'react';

/** Follows `value` once it has stood still, so that typing a search asks the server once. */
export function useDebounced<Value>(value: Value, delay = 200): Value {
	const [settled, setSettled] = useState(value);
	useEffect(() => {
		const timer = setTimeout(() => setSettled(value), delay);
		return () => clearTimeout(timer);
	}, [value, delay]);
	return settled;
}
