import { useLocalSearchParams } from 'expo-router';

import { NewSalesDocScreen } from '@/components/SalesEditor/NewSalesDocScreen';

export default function NewSalesDocRoute() {
	const { type, customerId, draftId } = useLocalSearchParams<Record<string, string>>();
	return <NewSalesDocScreen key={`${type} ${customerId}`} {...{ type, customerId, draftId }} />;
}
