import { atomically } from '@/db/connection';
import { taxSettings as table } from '@/db/tables/tax';
import { type TaxSettings, taxSettings } from '@/domain/tax/schemas';
import { logEvent } from '@/server/records/events';
import { checkVersion, findRecord, insertRecord, updateRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

export type TaxSettingsView = TaxSettings & { version: number };

export function getTaxSettings(scope: Scope): TaxSettingsView {
	const stored = findRecord(scope, table, scope.businessId);
	return { ...(stored?.settings ?? taxSettings.parse({})), version: stored?.version ?? 0 };
}

export function changeTaxSettings(scope: Scope, { version, ...fields }: Partial<TaxSettingsView>) {
	const id = scope.businessId;
	return atomically(scope, () => {
		const current = getTaxSettings(scope);
		checkVersion(current, version);
		const settings = taxSettings.parse({ ...current, ...fields });
		if (current.version === 0) insertRecord(scope, table, { settings }, id);
		else updateRecord(scope, table, { id, version: current.version }, { settings });
		logEvent(scope, id, 'taxSettingsChanged');
		return getTaxSettings(scope);
	});
}
