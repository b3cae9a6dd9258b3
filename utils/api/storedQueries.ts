import AsyncStorage from '@react-native-async-storage/async-storage';
import { type DehydratedState, dehydrate, hydrate, type Query } from '@tanstack/react-query';

import { queryClient } from '@/utils/api/queryClient';
import { sessionToken } from '@/utils/sessionToken';

const KEY = 'queries';
const SAVE_DELAY_MS = 400;

/** Android reads at most 2 MB under one key, and the outbox must always find room beside it. */
const MOST_CHARACTERS = 900_000;

/** Without these no screen opens and no draft can be written, so they go in first. */
const ESSENTIAL: unknown[] = ['me', 'health', 'business', 'stock'];

type StoredQuery = DehydratedState['queries'][number];

/** Enough of the token to tell two sign-ins apart, and far too little to use it. */
const currentSignIn = () => sessionToken.get()?.slice(-8);

const isWorthKeeping = ({ queryKey, state }: Query) =>
	state.data !== undefined && queryKey[0] !== 'file';

const rank = ({ queryKey, state }: StoredQuery) =>
	ESSENTIAL.includes(queryKey[0]) ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;

/** A query that failed offline still holds its last good data. */
const settled = ({ state, ...query }: StoredQuery): StoredQuery => ({
	...query,
	state: {
		...state,
		status: 'success',
		fetchStatus: 'idle',
		error: null,
		fetchFailureReason: null,
	},
});

function newestThatFit(queries: StoredQuery[]) {
	let room = MOST_CHARACTERS;
	return queries
		.sort((a, b) => rank(b) - rank(a))
		.filter((query) => {
			const size = JSON.stringify(query).length;
			if (size > room) return false;
			room -= size;
			return true;
		});
}

async function save() {
	const signIn = currentSignIn();
	if (!signIn) return;
	const { queries } = dehydrate(queryClient, { shouldDehydrateQuery: isWorthKeeping });
	await AsyncStorage.setItem(
		KEY,
		JSON.stringify({ signIn, queries: newestThatFit(queries.map(settled)) }),
	);
}

export async function restoreQueries() {
	const stored = JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null');
	if (stored && stored.signIn === currentSignIn()) hydrate(queryClient, stored);
}

/** Keeps what the screens have read on the device, for as long as this sign-in lasts. */
export function keepQueries() {
	let timer: ReturnType<typeof setTimeout> | undefined;
	const stopSaving = queryClient.getQueryCache().subscribe((event) => {
		if (event.type !== 'updated' || event.action.type !== 'success') return;
		timer ??= setTimeout(() => {
			timer = undefined;
			// A full store costs only the offline copy.
			save().catch(console.warn);
		}, SAVE_DELAY_MS);
	});
	const stopForgetting = sessionToken.subscribe(() => {
		queryClient.clear();
		void AsyncStorage.removeItem(KEY);
	});
	return () => {
		clearTimeout(timer);
		stopSaving();
		stopForgetting();
	};
}
