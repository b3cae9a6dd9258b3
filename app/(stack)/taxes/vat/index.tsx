import { VatYearScreen } from '@/components/Taxes/VatYearScreen';

export default function VatYearRoute() {
	return <VatYearScreen />;
}
