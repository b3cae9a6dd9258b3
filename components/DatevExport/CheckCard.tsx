import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { findingText } from '@/locales/describeFinding';
import type { ExportCheck } from '@/utils/api/datev';

interface CheckCardProps {
	check: ExportCheck;
	onIncludeEarlier: () => void;
}

/** Each line leads to where it is put right. */
function useLines({ check, onIncludeEarlier }: CheckCardProps): ListRowProps[] {
	const { t, i18n } = useTranslation('datev');
	const format = useFormat();
	const { obstacles, awaitingReview, unmatchedBank, withoutFile, leftBefore } = check;
	const unlisted = withoutFile.count - withoutFile.items.length;
	const lineIf = (count: number, line: ListRowProps) => (count > 0 ? [line] : []);
	return [
		...obstacles.map((finding): ListRowProps => ({
			title: findingText(i18n, finding),
			icon: 'warning-outline',
			tone: 'danger',
			href: '/taxes/adviser',
		})),
		...lineIf(leftBefore, {
			title: t('check.leftBefore', { count: leftBefore }),
			subtitle: t('check.include'),
			icon: 'time-outline',
			onPress: onIncludeEarlier,
		}),
		...lineIf(awaitingReview, {
			title: t('check.awaitingReview', { count: awaitingReview }),
			icon: 'receipt-outline',
			href: '/documents?status=awaiting',
		}),
		...lineIf(unmatchedBank, {
			title: t('check.unmatchedBank', { count: unmatchedBank }),
			icon: 'card-outline',
			href: '/bank',
		}),
		...withoutFile.items.map(({ id, supplier, date }): ListRowProps => ({
			title: t('check.withoutFile', { supplier }),
			subtitle: format.day(date),
			icon: 'attach-outline',
			href: `/documents/${id}`,
		})),
		...lineIf(unlisted, {
			title: t('check.moreWithoutFile', { number: unlisted }),
			icon: 'attach-outline',
			href: '/expenses',
		}),
	];
}

export function CheckCard(props: CheckCardProps) {
	const { t } = useTranslation('datev');
	const lines = useLines(props);
	if (lines.length === 0) {
		return props.check.count > 0 && <Banner tone='success' text={t('check.fine')} />;
	}
	return (
		<Card title={t('check.title')} icon='alert-circle-outline'>
			<View>
				{lines.map((line, index) => (
					<ListRow key={index} {...line} />
				))}
			</View>
		</Card>
	);
}
