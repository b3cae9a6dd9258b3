import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, SelectField, TextField } from '@/components/Fields';
import { useEditor, useSlice } from '@/components/SalesEditor/EditorContext';
import { Spot } from '@/components/SalesEditor/Spot';
import { addDays } from '@/domain/days';
import { day } from '@/domain/fields';
import { useBusiness } from '@/hooks/useBusiness';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

import { Fold } from './Fold';
import { HALF, Pair } from './Pair';

const readable = (typed: unknown) => day.safeParse(typed).data;

export function DatesFold() {
	const { t } = useTranslation(['editor', 'checks']);
	const format = useFormat();
	const { control, type, customer } = useEditor();
	const isQuote = type === 'quote';
	const end = isQuote ? 'validUntil' : 'dueDate';
	const [title, isEstimate, docFormat] = useWatch({
		control,
		name: ['title', 'isEstimate', 'format'],
	});
	const days = useWatch({ control, name: ['issueDate', end, 'serviceDate', 'serviceEnd'] });
	const [issueDate, endDate, ...service] = days.map(readable);
	const business = useBusiness().data;
	const paymentDays = useSlice(customer, (chosen) => chosen?.paymentDays) ?? business?.paymentDays;
	const today = useToday();
	const usualEnd = addDays(
		issueDate ?? today,
		(isQuote ? business?.quoteValidDays : paymentDays) ?? 0,
	);
	const period = service.flatMap((one) => (one ? format.day(one) : [])).join(' – ');
	const date = (name: 'issueDate' | typeof end | 'serviceDate' | 'serviceEnd', hint?: string) => (
		<Spot field={name} className={HALF}>
			<DateField control={control} name={name} hint={hint} />
		</Spot>
	);
	const facts = [
		title,
		isQuote && isEstimate && t('estimate'),
		format.day(issueDate ?? today),
		type !== 'credit' && `${t(`checks:fields.${end}`)} ${format.day(endDate ?? usualEnd)}`,
		period && `${t('checks:fields.serviceDate')} ${period}`,
	];
	const takesIssueDate = type === 'invoice' && docFormat !== 'xrechnung';
	return (
		<Fold name='dates' facts={facts}>
			<Spot field='title'>
				<TextField control={control} name='title' />
			</Spot>
			<Pair>
				{date('issueDate', t('dates.issueHint'))}
				{type !== 'credit' && date(end, t('dates.endHint', { date: format.day(usualEnd) }))}
			</Pair>
			<Pair>
				{date('serviceDate', takesIssueDate ? t('dates.serviceHint') : undefined)}
				{date('serviceEnd', t('dates.periodHint'))}
			</Pair>
			{isQuote && (
				<SelectField
					asChips
					control={control}
					name='isEstimate'
					label={t('checks:fields.kind')}
					hint={t(isEstimate ? 'estimateHint' : 'bindingHint')}
					options={[
						{ value: false, label: t('binding') },
						{ value: true, label: t('estimate') },
					]}
				/>
			)}
		</Fold>
	);
}
