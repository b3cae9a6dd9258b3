import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDescribeItem } from '@/components/Catalogue/useDescribeItem';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { addressLine } from '@/utils/address';
import type { ImportPreview } from '@/utils/api/imports';

interface ImportRowsProps {
	preview: ImportPreview;
}

type Row = ImportPreview['additions'][number] & { firstRow?: number | null };

/** The first rows as they would be stored. */
export function ImportRows({ preview: { additions, duplicates, counts } }: ImportRowsProps) {
	const { t } = useTranslation(['imports', 'customers']);
	const describeItem = useDescribeItem();
	const describe = ({ fields }: Row) =>
		'netPrice' in fields
			? describeItem(fields)
			: {
					title: fields.name,
					subtitle: `${addressLine(fields.address)} · ${t(`customers:kinds.${fields.kind}`)}`,
				};
	const group = (key: 'added' | 'duplicates', rows: Row[]) =>
		rows.length > 0 && (
			<Section title={t(`counts.${key}`)}>
				<View>
					{rows.map((row) => (
						<ListRow key={row.row} {...describe(row)}>
							{key === 'duplicates' && (
								<Text variant='caption' tone='warning'>
									{row.firstRow
										? t('repeats', { row: row.row, first: row.firstRow })
										: t('known', { row: row.row })}
								</Text>
							)}
						</ListRow>
					))}
				</View>
				{counts[key] > rows.length && (
					<Text tone='muted'>{t('shown', { shown: rows.length, all: counts[key] })}</Text>
				)}
			</Section>
		);
	return (
		<>
			{group('added', additions)}
			{group('duplicates', duplicates)}
		</>
	);
}
