import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { TextField } from '@/components/Fields';
import { Toggle } from '@/components/Fields/Toggle';
import { FormDialog } from '@/components/FormDialog';
import { Row } from '@/components/Row';
import { applyChoices } from '@/domain/sales/choices';
import { calculate } from '@/domain/sales/figures';
import { answerInput } from '@/domain/sales/schemas';
import { useFormat } from '@/hooks/useFormat';
import { useZodForm } from '@/hooks/useZodForm';
import { docsApi } from '@/utils/api/sales';

import type { DocDialogProps } from './StepDialog';

/** Records a yes that came by phone, mail or on paper, with the options that were chosen. */
export function AcceptDialog({ doc, onClose }: DocDialogProps) {
	const { t } = useTranslation('sales');
	const format = useFormat();
	const form = useZodForm(answerInput, { defaultValues: { chosenLineIds: [], name: '' } });
	const chosen = useWatch({ control: form.control, name: 'chosenLineIds' }) ?? [];
	const options = doc.lines
		.filter((line) => line.kind === 'item')
		.filter(({ optional }) => optional);
	const { total } = calculate({ ...doc, lines: applyChoices(doc.lines, chosen) });

	const choose = (line: (typeof options)[number], isChosen: boolean) => {
		const groupOf = ({ id, alternativeTo }: typeof line) => alternativeTo ?? id;
		const others = options.filter(
			(one) => chosen.includes(one.id) && groupOf(one) !== groupOf(line),
		);
		form.setValue(
			'chosenLineIds',
			[...others, ...(isChosen ? [line] : [])].map(({ id }) => id),
		);
	};
	const hintFor = ({ alternativeTo, amount }: (typeof options)[number]) => {
		const text = doc.lines.find(({ id }) => id === alternativeTo)?.text;
		return `${text ? t('accept.insteadOf', { text }) : t('line.option')} · ${format.money(amount)}`;
	};
	const handleSubmit = form.submit(async (answer) => {
		await docsApi[':id'].accept.$post({
			param: { id: doc.id },
			json: { ...answer, version: doc.version },
		});
		onClose();
	});

	return (
		<FormDialog
			title={t('steps.accept')}
			form={form}
			submitLabel={t('accept.submit')}
			onSubmit={handleSubmit}
			onClose={onClose}>
			{doc.status === 'expired' && <Banner tone='warning' text={t('accept.late')} />}
			{doc.status === 'draft' && <Banner text={t('send.freezes')} />}
			{options.map((line) => (
				<Toggle
					key={line.id}
					label={line.text}
					hint={hintFor(line)}
					value={chosen.includes(line.id)}
					onChange={(isChosen) => choose(line, isChosen)}
				/>
			))}
			<TextField control={form.control} name='name' label={t('accept.name')} />
			<Row label={t('accept.total')} value={format.cents(total.gross)} isTotal />
		</FormDialog>
	);
}
