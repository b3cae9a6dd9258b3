import { useLocalSearchParams } from 'expo-router';

import { SalesEditorScreen } from '@/components/SalesEditor/SalesEditorScreen';

export default function EditSalesDocRoute() {
	const { id } = useLocalSearchParams<{ id: string }>();
	return <SalesEditorScreen key={id} address={{ id }} />;
}
