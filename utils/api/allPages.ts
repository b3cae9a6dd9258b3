import type { Page } from '@/hooks/usePagedQuery';

/** For short lists that a screen needs whole, such as a week's assignments. */
export async function allPages<Item>(
	fetchPage: (query: { cursor?: string; limit: string }) => Promise<Page<Item>>,
): Promise<Item[]> {
	const items: Item[] = [];
	let cursor: string | undefined;
	do {
		const page = await fetchPage({ cursor, limit: '200' });
		items.push(...page.items);
		cursor = page.nextCursor ?? undefined;
	} while (cursor);
	return items;
}
