import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Switcher } from '@/components/Switcher';
import type { Range } from '@/hooks/useExports';

import { BalanceList } from './BalanceList';
import { BookingList } from './BookingList';

interface PreviewScreenProps {
	range: Range;
}

const VIEWS = ['rows', 'balances'] as const;

export function PreviewScreen({ range }: PreviewScreenProps) {
	const { t } = useTranslation(['datev', 'common']);
	const [shown, show] = useState<{ view: (typeof VIEWS)[number]; account?: string }>({
		view: 'rows',
	});
	const { view, account } = shown;
	return (
		<Screen title={t('common:preview')} width='narrow' backTo='/taxes/export' isScrolling={false}>
			<Switcher
				label={t('common:preview')}
				options={VIEWS.map((value) => ({ value, label: t(`preview.${value}`) }))}
				value={view}
				onChange={(chosen) => show({ view: chosen })}
			/>
			{!!account && (
				<Button
					label={t('preview.onlyAccount', { account })}
					icon='close'
					variant='outlined'
					onPress={() => show({ view })}
					className='self-start'
				/>
			)}
			{view === 'rows' ? (
				<BookingList range={range} account={account} />
			) : (
				<BalanceList range={range} onOpen={(number) => show({ view: 'rows', account: number })} />
			)}
		</Screen>
	);
}
