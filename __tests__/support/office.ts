import { randomUUID } from 'node:crypto';

import { createInvitation } from '@/server/accounts/invitations';
import { admit } from '@/server/accounts/signIn';
import { createUser } from '@/server/accounts/users';
import { createApp } from '@/server/app';
import { readConfig } from '@/server/config';
import { standInServices } from '@/server/demo/standIn';
import { businessScope } from '@/server/records/scope';

import { BUSINESS, CUSTOMER } from './samples';

/** Calls the API as one person. `get`, `post`, … give the body and throw unless it is a 2xx. */
export function clientFor(app, token?) {
	async function request(method, path, body?, headers = {}) {
		const isForm = body instanceof FormData;
		const response = await app.request(`/api${path}`, {
			method,
			headers: { ...(token && { Authorization: `Bearer ${token}` }), ...headers },
			body: isForm || body === undefined ? body : JSON.stringify(body),
		});
		const bytes = Buffer.from(await response.arrayBuffer());
		const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
		const parsed = isJson ? JSON.parse(bytes.toString()) : bytes;
		return { status: response.status, headers: response.headers, body: parsed };
	}
	const succeed = (method) => async (path, body?) => {
		const { status, body: answer } = await request(method, path, body);
		if (status >= 300) throw new Error(`${method} ${path}: ${status} ${JSON.stringify(answer)}`);
		return answer;
	};
	return {
		token,
		request,
		get: succeed('GET'),
		post: succeed('POST'),
		put: succeed('PUT'),
		patch: succeed('PATCH'),
		delete: succeed('DELETE'),
		/** Gives `{status, field, code, message}` of a request that must fail. */
		async refusal(method, path, body?) {
			const { status, body: answer } = await request(method, path, body);
			if (status < 400) throw new Error(`${method} ${path} was not refused`);
			return { ...answer, status };
		},
		async upload(bytes, name, type = '') {
			const form = new FormData();
			form.set('file', new Blob([bytes], { type }), name);
			return (await succeed('POST')('/files', form)).fileKey;
		},
	};
}

/** The real routes on an in-memory database, with a clock to set and the mails that were sent. */
export function startServer({ today = '2027-03-01', env = {}, services: adapters = {} } = {}) {
	let now = new Date(`${today}T10:00:00Z`);
	const mails = [];
	const services = {
		...standInServices(readConfig(env)),
		isDemo: false,
		clock: () => now,
		mailer: async (mail) => void mails.push(mail),
		...adapters,
	};
	const app = createApp(services);
	/** Signs a new user in without the cost of hashing a password. */
	function newUser(inviteToken?) {
		const user = createUser(services, { email: `${randomUUID()}@example.org` });
		const token = admit(services, user, inviteToken);
		// These sign-ins outlast any jump of the clock.
		services.db.$client
			.prepare("update sessions set expires_at = '9999' where user_id = ?")
			.run(user.id);
		return clientFor(app, token);
	}
	return {
		app,
		services,
		mails,
		guest: clientFor(app),
		newUser,
		/** Takes a day or an instant. */
		setClock(time) {
			now = new Date(time.includes('T') ? time : `${time}T10:00:00Z`);
		},
	};
}

/** A set-up business, as its owner. Pass `server` to put a second business on the same one. */
export async function openOffice({ business = {}, server = undefined, ...options } = {}) {
	const host = server ?? startServer(options);
	const owner = host.newUser();
	const { id } = await owner.put('/business', { ...BUSINESS, ...business });
	const scope = () => businessScope(host.services, id);
	return {
		...host,
		...owner,
		server: host,
		businessId: id,
		scope,
		addCustomer: (fields = {}) => owner.post('/customers', { ...CUSTOMER, ...fields }),
		/** A client for a new member in that role. */
		addMember: (role) =>
			host.newUser(createInvitation(scope(), { email: 'new@example.org', role }).inviteToken),
	};
}
