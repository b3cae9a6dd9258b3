import { open, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { connect, type Db } from '@/db/connection';
import { migrationState } from '@/db/migrations';
import { businesses } from '@/db/tables/business';
import { requireFile } from '@/server/backup/backUp';
import type { Config } from '@/server/config';
import { archiveOf } from '@/server/dataExport/archive';
import { businessScope } from '@/server/records/scope';
import { realServices, type Services } from '@/server/services';

/** A server may be running on this database, so a command never migrates it. */
function connectAsItIs(file: string): Db {
	const db = connect(requireFile(file));
	if (migrationState(db.$client).pending > 0) {
		throw new Error(`${file} is from an older release. Start the server once to upgrade it.`);
	}
	return db;
}

export const commandServices = (config: Config): Services => realServices(config, connectAsItIs);

const allBusinesses = ({ db }: Services) => db.select().from(businesses).all();

export const describeBusinesses = (services: Services): string[] =>
	allBusinesses(services).map(({ id, profile, retainedUntil }) => {
		const state = retainedUntil ? `closed, retained until ${retainedUntil}` : 'open';
		return `${id}  ${profile.name}  (${state})`;
	});

export async function exportRecords(services: Services, businessId: string, file: string) {
	if (!allBusinesses(services).some(({ id }) => id === businessId)) {
		throw new Error(`No business has the id ${businessId}. See list-businesses.`);
	}
	const target = await open(file, 'wx', 0o600);
	try {
		await pipeline(archiveOf(businessScope(services, businessId)), target.createWriteStream());
	} catch (error) {
		await rm(file);
		throw error;
	}
}
