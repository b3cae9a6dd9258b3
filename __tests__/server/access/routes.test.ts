import { randomUUID } from 'node:crypto';

import { BUSINESS } from '@/__tests__/support/samples';
import { openTeam } from '@/__tests__/support/team';
import { startSession } from '@/server/accounts/sessions';

import { RULES } from './rules';

const IN = 'admitted';

const EXPECTED = {
	anyone: { owner: IN, office: IN, field: IN, deactivated: IN, signedOut: IN },
	members: { owner: IN, office: IN, field: IN, deactivated: 401, signedOut: 401 },
	office: { owner: IN, office: IN, field: 403, deactivated: 401, signedOut: 401 },
	owner: { owner: IN, office: 403, field: 403, deactivated: 401, signedOut: 401 },
};

/** Routes that look at the role only after the body. */
const BODIES = { 'PUT /api/business': BUSINESS };

const TABLE = Object.entries(RULES).flatMap(([rule, lines]) =>
	lines.flatMap((line) => {
		const [methods, path] = line.split(' ');
		return methods.split(',').map((method) => ({ method, path, rule }));
	}),
);

let office;
let userIds;

beforeAll(async () => {
	const { anna, bora, clerk, ...team } = await openTeam();
	office = team.office;
	const userOf = async (client) => (await client.get('/me')).user.id;
	userIds = {
		owner: await userOf(office),
		office: await userOf(clerk),
		field: await userOf(anna),
		deactivated: await userOf(bora),
		signedOut: null,
	};
	await office.patch(`/members/${bora.id}`, { role: 'owner', active: false });
});

/** Each call has a new sign-in, so that signing out spoils no other. */
async function outcomeOf(userId, method, path) {
	const token = userId && startSession(office.services, userId);
	const { status } = await office.app.request(path.replace(/:[^/]+/g, randomUUID()), {
		method,
		headers: token ? { Authorization: `Bearer ${token}` } : {},
		body: method === 'GET' ? undefined : JSON.stringify(BODIES[`${method} ${path}`] ?? {}),
	});
	return status === 401 || status === 403 || status >= 500 ? status : IN;
}

it('has exactly one rule for every route', () => {
	const nameOf = ({ method, path }) => `${method} ${path}`;
	// Middleware and the 404 are registered for all methods under a wildcard.
	const routes = office.app.routes.filter(
		({ method, path }) => method !== 'ALL' || !path.endsWith('*'),
	);
	expect(TABLE.map(nameOf).sort()).toEqual([...new Set(routes.map(nameOf))].sort());
});

it.each(TABLE)('$method $path is for $rule', async ({ method, path, rule }) => {
	const outcomes = {};
	for (const [caller, userId] of Object.entries(userIds)) {
		outcomes[caller] = await outcomeOf(userId, method, path);
	}
	expect(outcomes).toEqual(EXPECTED[rule]);
});
