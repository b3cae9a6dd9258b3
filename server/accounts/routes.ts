import { Hono } from 'hono';

import {
	codeRequestInput,
	codeVerifyInput,
	deletionInput,
	loginInput,
	passwordChangeInput,
	passwordResetInput,
	signupInput,
} from '@/domain/accounts/schemas';
import { businessView } from '@/server/business/business';
import { anyone, type ApiEnv, bearerToken, signedIn } from '@/server/http/access';
import { body } from '@/server/http/input';
import { scopeFor } from '@/server/records/scope';

import { countAttempt } from './attempts';
import { logInByCode, sendCode } from './codes';
import { deleteAccount, isLastOwner } from './deleteAccount';
import { changePassword, resetPassword } from './passwords';
import { withProof } from './proof';
import { endSession } from './sessions';
import { logIn, signUp } from './signIn';

export const authRoutes = new Hono<ApiEnv>()
	.post('/signup', anyone, body(signupInput), async (c) =>
		c.json({ token: await signUp(c.var.services, c.req.valid('json')) }, 201),
	)
	.post('/login', anyone, body(loginInput), async (c) => {
		const input = c.req.valid('json');
		const forgive = await countAttempt(c, 'password', input.email);
		const token = await logIn(c.var.services, input);
		await forgive();
		return c.json({ token });
	})
	.post('/code/request', anyone, body(codeRequestInput), async (c) => {
		const { email } = c.req.valid('json');
		await countAttempt(c, 'mail', email);
		await sendCode(c.var.services, email, c.var.language);
		return c.json({ email });
	})
	.post('/code/verify', anyone, body(codeVerifyInput), async (c) => {
		const input = c.req.valid('json');
		const forgive = await countAttempt(c, 'code', input.email);
		const token = await logInByCode(c.var.services, input, bearerToken(c));
		await forgive();
		return c.json({ token });
	})
	.post('/password/reset', anyone, body(passwordResetInput), async (c) => {
		const input = c.req.valid('json');
		const forgive = await countAttempt(c, 'code', input.email);
		const token = await resetPassword(c.var.services, input);
		await forgive();
		return c.json({ token });
	})
	.post('/logout', signedIn, (c) => {
		endSession(c.var.services, bearerToken(c));
		return c.json({});
	});

/** `member` and `business` are null until the business is set up. */
export const meRoutes = new Hono<ApiEnv>()
	.get('/', signedIn, (c) => {
		const { user, member } = c.var.caller;
		const business = member && businessView(scopeFor(c.var.services, member));
		return c.json({
			user: { id: user.id, email: user.email, name: user.name, hasPassword: !!user.passwordHash },
			member: member && { id: member.id, name: member.name, role: member.role },
			business: business && { id: business.id, name: business.name, locale: business.locale },
		});
	})
	.post('/password', signedIn, body(passwordChangeInput), async (c) => {
		await changePassword(c, c.req.valid('json'));
		return c.json({});
	})
	.get('/deletion', signedIn, (c) =>
		c.json({ closesBusiness: isLastOwner(c.var.services, c.var.caller.member) }),
	)
	.post('/deletion', signedIn, body(deletionInput), async (c) => {
		const input = c.req.valid('json');
		await withProof(c, input, (caller) => deleteAccount(c.var.services, caller, input));
		return c.json({});
	});
