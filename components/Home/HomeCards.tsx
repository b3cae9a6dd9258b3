import { View } from 'react-native';

import { DocumentsCard } from '@/components/Documents/DocumentsCard';
import { TodayCard } from '@/components/Schedule/TodayCard';
import { TaxDeadlineCard } from '@/components/Taxes/TaxDeadlineCard';
import { ConsentBanner } from '@/components/Bank/ConsentBanner';
import { useSession } from '@/context/SessionContext';

/** Each card fetches its own data. */
export function HomeCards() {
	const { isOwner, isOffice } = useSession();
	return (
		<View className='gap-4'>
			{isOwner && <ConsentBanner />}

			<TodayCard />

			{isOffice && <DocumentsCard />}

			{isOwner && <TaxDeadlineCard />}
		</View>
	);
}
