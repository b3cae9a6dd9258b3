import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { MonthQuery, Share, TxQuery } from '@/domain/bank/schemas';
import type { MovementKind } from '@/domain/expenses/schemas';
import type { BankTxView } from '@/server/bank/transactions';
import { bankApi } from '@/utils/api/bank';
import { unwrap } from '@/utils/api/client';

import { useAction } from './useAction';
import { usePagedQuery } from './usePagedQuery';

const txApi = bankApi.tx[':id'];

export const useBankSummary = (query: MonthQuery) =>
	useQuery({
		queryKey: ['bank', 'summary', query],
		queryFn: () => unwrap(bankApi.summary.$get({ query })),
		placeholderData: keepPreviousData,
	});

export const useBankTxs = (filter: Omit<TxQuery, 'cursor' | 'limit'>) =>
	usePagedQuery(['bank', 'txs', filter], (cursor) =>
		unwrap(bankApi.tx.$get({ query: { ...filter, cursor } })),
	);

/** Keeps a transaction up to date after it has left the list that it came from. */
export const useBankTx = (listed: BankTxView): BankTxView =>
	useQuery({
		queryKey: ['bank', 'tx', listed.id, listed.version],
		queryFn: () => unwrap(txApi.$get({ param: { id: listed.id } })),
		gcTime: 0,
	}).data ?? listed;

export const useMatchCandidates = (id: string, q: string) =>
	usePagedQuery(['bank', 'candidates', id, q], () =>
		unwrap(txApi.candidates.$get({ param: { id }, query: { q } })),
	);

export const saveMatches = ({ id, version }: BankTxView, matches: Share[]) =>
	unwrap(txApi.match.$post({ param: { id }, json: { version, matches } }));

/** `onSettled` is called once nothing of the transaction is left to assign. */
export function useTxActions(tx: BankTxView, onSettled?: () => void) {
	const { t } = useTranslation('bank');
	const [param, json] = [{ id: tx.id }, { version: tx.version }];
	const onSuccess = ({ matchStatus }: BankTxView) => matchStatus !== 'unmatched' && onSettled?.();
	const matching = { success: t('matchSaved'), onSuccess };
	return {
		match: useAction((matches: Share[]) => saveMatches(tx, matches), matching),
		move: useAction(
			(kind: MovementKind) => unwrap(txApi.movement.$post({ param, json: { ...json, kind } })),
			matching,
		),
		ignore: useAction(() => unwrap(txApi.ignore.$post({ param, json })), { onSuccess }),
		undo: useAction(() => unwrap(txApi.undo.$post({ param, json }))),
	};
}
