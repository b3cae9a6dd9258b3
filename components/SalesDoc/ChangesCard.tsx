import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { Line } from '@/domain/sales/content';
import { useFormat } from '@/hooks/useFormat';
import { fieldLabel } from '@/locales/describeFinding';
import type { SalesDoc } from '@/utils/api/sales';

const ICONS = {
	added: 'add-circle-outline',
	removed: 'remove-circle-outline',
	changed: 'create-outline',
} as const;

interface ChangesCardProps {
	doc: SalesDoc;
}

/** What this revision of a quote changed. */
export function ChangesCard({ doc: { changes } }: ChangesCardProps) {
	const { t, i18n } = useTranslation('sales');
	const format = useFormat();
	if (!changes) return null;
	const priceOf = (line: Line | null) =>
		line?.kind === 'item' ? [`${format.number(line.qty)} × ${format.money(line.unitPrice)}`] : [];
	return (
		<Card title={t('changes.title')}>
			{changes.fields.length + changes.lines.length === 0 && (
				<Text tone='muted'>{t('changes.none')}</Text>
			)}
			{changes.lines.map(({ change, before, after }) => (
				<ListRow
					key={(after ?? before)?.id}
					icon={ICONS[change]}
					title={[...new Set([before?.text, after?.text].filter(Boolean))].join(' → ')}
					subtitle={`${t(`changes.${change}`)} ${[...new Set([...priceOf(before), ...priceOf(after)])].join(' → ')}`}
				/>
			))}
			{changes.fields.map((field) => (
				<ListRow
					key={field}
					icon={ICONS.changed}
					title={fieldLabel(i18n, field)}
					subtitle={t('changes.changed')}
				/>
			))}
		</Card>
	);
}
