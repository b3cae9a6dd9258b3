import { ScheduleScreen } from '@/components/Schedule/ScheduleScreen';
import { useDayParam } from '@/hooks/useDayParam';

export default function Schedule() {
	return <ScheduleScreen day={useDayParam()} />;
}
