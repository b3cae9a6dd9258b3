import { addDays, berlinDay, type Day, type Instant } from '@/domain/days';

const CONSENT_DAYS = 90;
const WARNING_DAYS = 7;

/** FinTS has no consent of its own; banks ask for a new approval after 90 days at the earliest. */
export const consentEndAfter = (approval: Instant): Instant =>
	new Date(Date.parse(approval) + CONSENT_DAYS * 86_400_000).toISOString();

/** The first day on which the owner is asked to reconnect. */
export const reminderDay = (consentExpires: Instant): Day =>
	addDays(berlinDay(new Date(consentExpires)), -WARNING_DAYS);

export type ConsentState = 'none' | 'valid' | 'ending' | 'ended';

export function consentState(consentExpires: Instant | null, now: Instant): ConsentState {
	if (!consentExpires) return 'none';
	if (now >= consentExpires) return 'ended';
	return berlinDay(new Date(now)) >= reminderDay(consentExpires) ? 'ending' : 'valid';
}
