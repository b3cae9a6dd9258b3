import { eq } from 'drizzle-orm';
import type * as z from 'zod';

import { atomically } from '@/db/connection';
import { devices } from '@/db/tables/team';
import { addDays, later } from '@/domain/days';
import { instantOf } from '@/domain/team/berlinTime';
import { type deviceInput, KINDS_BY_ROLE } from '@/domain/team/notices';
import { refuse } from '@/server/http/refusal';
import { insertRecord, updateRecord } from '@/server/records/records';
import { type MemberScope, visible } from '@/server/records/scope';

import { FRESH_DAYS, SOURCES } from './sources';

const findDevice = (scope: MemberScope, token: string) =>
	scope.db
		.select()
		.from(devices)
		.where(visible(scope, devices, eq(devices.memberId, scope.memberId), eq(devices.token, token)))
		.get();

/** Registering again keeps the switches that are left out. */
export const registerDevice = (scope: MemberScope, input: z.infer<typeof deviceInput>) =>
	atomically(scope, () => {
		const known = findDevice(scope, input.token);
		const { id, token, platform, muted } = known
			? updateRecord(scope, devices, known, input)
			: insertRecord(scope, devices, {
					muted: [],
					delivered: [],
					...input,
					memberId: scope.memberId,
				});
		return { id, token, platform, muted };
	});

/**
 * `due` holds each notice once. `upcoming` is all that an Android device should schedule; it shows
 * those by itself, so they do not come again when their time has passed.
 */
export const collectNotices = (scope: MemberScope, token: string) =>
	atomically(scope, () => {
		const device = findDevice(scope, token) ?? refuse('token', 'notFound', { status: 404 });
		const since = later(device.createdAt, instantOf(addDays(scope.today, -FRESH_DAYS)));
		const notices = KINDS_BY_ROLE[scope.role]
			.filter((kind) => !device.muted.includes(kind))
			.flatMap((kind) => SOURCES[kind](scope, since))
			.filter(({ at }) => at <= scope.now || device.platform === 'android');
		const delivered = notices.map(({ key }) => key);
		if (String(delivered) !== String(device.delivered))
			updateRecord(scope, devices, device, { delivered });
		return {
			due: notices.filter(({ at, key }) => at <= scope.now && !device.delivered.includes(key)),
			upcoming: notices.filter(({ at }) => at > scope.now),
		};
	});
