import * as z from 'zod';

import { email, optional, singleLine } from '@/domain/fields';

export const ROLES = ['owner', 'office', 'field'] as const;
export type Role = (typeof ROLES)[number];

export const newPassword = z.string().min(8).max(200);

const inviteToken = z.string().max(200).optional();

export const signupInput = z.object({
	email,
	password: newPassword,
	name: optional(singleLine(120)),
	inviteToken,
});

export const loginInput = z.object({ email, password: z.string().min(1).max(200), inviteToken });

export const codeRequestInput = z.object({ email });

export const codeVerifyInput = z.object({
	email,
	code: z.string().trim().min(1).max(20),
	inviteToken,
});

export const inviteInput = z.object({ email, role: z.enum(ROLES) });

/** A grave step asks again who is there: the password, or a one-time code sent to the account. */
const proof = z.object({
	currentPassword: optional(z.string().max(200)),
	code: optional(z.string().trim().max(20)),
});

export type Proof = z.infer<typeof proof>;

export const passwordChangeInput = proof.extend({ newPassword });

export const passwordResetInput = codeVerifyInput.extend({ newPassword });

export const deletionInput = proof.extend({ closesBusiness: z.boolean().optional() });
