import { TimeScreen } from '@/components/Time/TimeScreen';

export default function Time() {
	return <TimeScreen />;
}
