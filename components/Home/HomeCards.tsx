import { View } from 'react-native';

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

			{isOffice && null /* documents */}

			{isOwner && <TaxDeadlineCard />}
		</View>
	);
}
