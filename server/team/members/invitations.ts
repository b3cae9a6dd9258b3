import { eq, inArray } from 'drizzle-orm';
import type * as z from 'zod';

import { atomically } from '@/db/connection';
import { invitations, members } from '@/db/tables/accounts';
import { events } from '@/db/tables/records';
import type { inviteInput } from '@/domain/accounts/schemas';
import { createInvitation } from '@/server/accounts/invitations';
import { getBusiness } from '@/server/business/business';
import { refuse } from '@/server/http/refusal';
import { i18nFor } from '@/server/i18n';
import { logEvent } from '@/server/records/events';
import { type Scope, visible } from '@/server/records/scope';

type Invite = z.infer<typeof inviteInput>;

export const invitationView = ({ tokenHash, ...invitation }: typeof invitations.$inferSelect) =>
	invitation;

const storeInvitation = (scope: Scope, input: Invite) =>
	atomically(scope, () => {
		const known = visible(scope, members, eq(members.email, input.email));
		const isMember = scope.db
			.select()
			.from(members)
			.where(known)
			.all()
			.some((m) => m.userId);
		if (isMember) refuse('email', 'alreadyMember', { status: 409 });
		const invitation = createInvitation(scope, input);
		logEvent(scope, invitation.id, 'invited', { role: input.role });
		return invitation;
	});

async function mailInvitation(scope: Scope, to: string, link: string, language: string) {
	if (!scope.mailer) return false;
	const business = getBusiness(scope).profile.name;
	const t = i18nFor(language).getFixedT(null, 'team');
	const subject = t('invite.mailSubject', { business });
	const text = t('invite.mailText', { business, link });
	return scope.mailer({ to, subject, text, senderName: business }).then(
		() => true,
		() => false,
	);
}

/** The link works whether or not the mail went out; `isMailed` says which. */
export async function invite(
	scope: Scope,
	input: Invite,
	request: { url: string; language: string },
) {
	const invitation = storeInvitation(scope, input);
	const origin = scope.config.publicUrl ?? new URL(request.url).origin;
	const link = `${origin}/sign-up?invite=${invitation.inviteToken}`;
	const isMailed = await mailInvitation(scope, input.email, link, request.language);
	return { ...invitation, link, isMailed };
}

/** A former owner must not come back through a link that they made themselves. */
export function withdrawInvitationsBy(scope: Scope, memberId: string): void {
	const theirs = scope.db
		.select({ id: events.subjectId })
		.from(events)
		.where(visible(scope, events, eq(events.action, 'invited'), eq(events.memberId, memberId)));
	scope.db.delete(invitations).where(inArray(invitations.id, theirs)).run();
}
