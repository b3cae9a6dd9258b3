import type { Instant } from '@/domain/days';
import type { Services } from '@/server/services';

export const MINUTES_A_DAY = 24 * 60;

export const minutesFromNow = ({ clock }: Services, minutes: number): Instant =>
	new Date(clock().getTime() + minutes * 60_000).toISOString();

export const timeNow = (services: Services): Instant => minutesFromNow(services, 0);
