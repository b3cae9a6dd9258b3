import { ProfitScreen } from '@/components/Taxes/ProfitScreen';

export default function ProfitRoute() {
	return <ProfitScreen />;
}
