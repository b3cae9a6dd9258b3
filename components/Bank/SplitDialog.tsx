import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { NumberField } from '@/components/Fields';
import { PickDialog } from '@/components/Fields/PickDialog';
import { FormDialog } from '@/components/FormDialog';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { matchInput } from '@/domain/bank/schemas';
import { amount } from '@/domain/fields';
import { sum, toCents, toDecimal } from '@/domain/money';
import { saveMatches, useMatchCandidates } from '@/hooks/useBankTxs';
import { useFormat } from '@/hooks/useFormat';
import { useZodForm } from '@/hooks/useZodForm';
import type { ShareView } from '@/server/bank/matching/suggestions';
import type { BankTxView } from '@/server/bank/transactions';
import { notify } from '@/utils/notices';

import { documentName, shareNote } from './wording';

interface SplitDialogProps {
	tx: BankTxView;
	onSaved: () => void;
	onClose: () => void;
}

const typedCents = (typed: unknown) => toCents(amount.safeParse(typed).data ?? '0');

/** Assigns a transaction by hand, to one document or to several. */
export function SplitDialog({ tx, onSaved, onClose }: SplitDialogProps) {
	const { t } = useTranslation(['bank', 'common']);
	const format = useFormat();
	const form = useZodForm(matchInput, { defaultValues: { matches: [] } });
	const { control } = form;
	const { fields, append, remove } = useFieldArray({ control, name: 'matches' });
	const [picked, setPicked] = useState<Record<string, ShareView>>({});
	const [isPicking, setIsPicking] = useState(true);
	const shares = useWatch({ control, name: 'matches' });
	const rest = toCents(tx.unassigned) - sum(shares.map((share) => typedCents(share.amount)));

	function useCandidates(q: string) {
		const list = useMatchCandidates(tx.id, q);
		return {
			...list,
			items: list.items.filter(({ docId }) => !fields.some((field) => field.docId === docId)),
		};
	}
	const handlePick = (candidate: ShareView) => {
		const { docId, paymentId } = candidate;
		const isCapped = !paymentId && rest > 0 && rest < toCents(candidate.amount);
		append(
			{ docId, paymentId, amount: isCapped ? toDecimal(rest) : candidate.amount },
			{ shouldFocus: false },
		);
		setPicked({ ...picked, [docId]: candidate });
		setIsPicking(false);
	};
	const handleSave = form.submit(async ({ matches }) => {
		await saveMatches(tx, matches);
		notify(t('matchSaved'));
		onSaved();
	});

	if (isPicking) {
		return (
			<PickDialog
				title={t('fields.docId')}
				useList={useCandidates}
				describe={(share) => ({
					title: documentName(share),
					subtitle: shareNote(t, format, share),
					value: format.money(share.amount),
				})}
				onPick={handlePick}
				onClose={() => (fields.length > 0 ? setIsPicking(false) : onClose())}
			/>
		);
	}
	return (
		<FormDialog title={t('split')} form={form} onSubmit={handleSave} onClose={onClose}>
			{fields.map(({ id, docId }, index) => {
				const share = picked[docId];
				return (
					<View key={id} className='flex-row items-center gap-1'>
						<View className='flex-1'>
							<NumberField
								control={control}
								name={`matches.${index}.amount`}
								label={share && documentName(share)}
								hint={share && shareNote(t, format, share)}
							/>
						</View>
						<IconButton
							icon='close-circle-outline'
							tone='danger'
							label={t('common:remove')}
							onPress={() => remove(index)}
						/>
					</View>
				);
			})}
			<Button
				label={t('common:add')}
				icon='add-circle-outline'
				variant='plain'
				className='self-start'
				onPress={() => setIsPicking(true)}
			/>
			<Row
				isTotal
				label={t('unassigned')}
				value={format.cents(rest)}
				tone={rest < 0 ? 'danger' : 'ink'}
			/>
		</FormDialog>
	);
}
