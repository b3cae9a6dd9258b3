import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { InvoiceView } from '@/domain/reading/reading';
import { findUnit } from '@/domain/sales/units';
import { useFormat } from '@/hooks/useFormat';

interface InvoiceCardProps {
	invoice: InvoiceView;
}

/** An e-invoice's XML, as a person reads an invoice. */
export function InvoiceCard({ invoice }: InvoiceCardProps) {
	const { t, i18n } = useTranslation(['documents', 'expenses', 'checks']);
	const format = useFormat();
	const money = (amount: string | null) =>
		amount ? format.money(amount, invoice.currency) : undefined;
	const unitName = (code: string | null) =>
		findUnit(code)?.[i18n.language === 'de' ? 'de' : 'en'] ?? code ?? '';
	const parties = [
		{ label: t('expenses:fields.supplier'), name: invoice.seller, address: invoice.sellerAddress },
		{ label: t('invoice.buyer'), name: invoice.buyer, address: invoice.buyerAddress },
	];
	return (
		<Card
			title={t(invoice.isCredit ? 'invoice.credit' : 'invoice.title')}
			icon='document-text-outline'>
			{parties
				.filter(({ name }) => name)
				.map(({ label, name, address }) => (
					<View key={label}>
						<Text variant='label' tone='muted'>
							{label}
						</Text>
						<Text variant='strong' selectable>
							{name}
						</Text>
						{!!address && <Text selectable>{address}</Text>}
					</View>
				))}
			<Row label={t('expenses:fields.number')} value={invoice.number} />
			<Row label={t('expenses:fields.docDate')} value={invoice.date && format.day(invoice.date)} />
			<View>
				{invoice.lines.map(({ text, qty, unit, net }, index) => (
					<ListRow
						key={index}
						title={text}
						subtitle={qty && `${format.number(qty)} ${unitName(unit)}`}
						value={money(net)}
					/>
				))}
			</View>
			<Row label={t('invoice.net')} value={money(invoice.net)} />
			{invoice.taxes.map(({ rate, vat }, index) => (
				<Row
					key={index}
					label={t('invoice.vat', { rate: format.percent(rate) })}
					value={money(vat)}
				/>
			))}
			<Row label={t('expenses:total')} value={money(invoice.gross)} isTotal />
			<Row
				label={t('invoice.payable')}
				value={invoice.payable === invoice.gross ? null : money(invoice.payable)}
			/>
			<Row label={t('checks:fields.iban')} value={invoice.iban} />
			{[invoice.terms, ...invoice.notes].filter(Boolean).map((note, index) => (
				<Text key={index} tone='muted' selectable>
					{note}
				</Text>
			))}
		</Card>
	);
}
