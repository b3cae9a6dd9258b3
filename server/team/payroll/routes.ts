import { Hono } from 'hono';

import { payrollExports, payrollSettings } from '@/db/tables/team';
import { LOHN_UND_GEHALT_INI } from '@/domain/team/payrollFiles';
import { monthQuery, payrollExportInput, payrollSettingsInput } from '@/domain/team/schemas';
import { getBusiness } from '@/server/business/business';
import { allowOwner, type ApiEnv } from '@/server/http/access';
import { download } from '@/server/http/download';
import { body, query } from '@/server/http/input';
import { createOnce } from '@/server/records/records';
import { renderTimesheets } from '@/templates/team/timesheets';

import { datevText, exportPayroll } from './exportPayroll';
import { exportView, monthView, settingsView, sheetsOf } from './month';

export const payrollRoutes = new Hono<ApiEnv>()
	.get('/', allowOwner, query(monthQuery), (c) =>
		c.json(monthView(c.var.scope, c.req.valid('query').month)),
	)
	.put('/settings', allowOwner, body(payrollSettingsInput), (c) => {
		const { db, businessId } = c.var.scope;
		const { program, wageType } = c.req.valid('json');
		const set = { program, wageType: Number(wageType) };
		db.insert(payrollSettings)
			.values({ businessId, ...set })
			.onConflictDoUpdate({ target: payrollSettings.businessId, set })
			.run();
		return c.json(settingsView(c.var.scope));
	})
	.post('/exports', allowOwner, body(payrollExportInput), (c) => {
		const { scope } = c.var;
		const input = c.req.valid('json');
		return c.json(
			exportView(createOnce(scope, payrollExports, input, (id) => exportPayroll(scope, input, id))),
			201,
		);
	})
	.get('/ini', allowOwner, (c) =>
		download(c, datevText('Lohn_und_Gehalt.ini', LOHN_UND_GEHALT_INI)),
	)
	.get('/timesheet', allowOwner, query(monthQuery), async (c) => {
		const { scope } = c.var;
		const { month } = c.req.valid('query');
		const business = getBusiness(scope).profile.name;
		const bytes = await renderTimesheets({
			business,
			month,
			today: scope.today,
			sheets: sheetsOf(scope, month),
		});
		return download(c, {
			name: `Stundennachweis_${month}.pdf`,
			contentType: 'application/pdf',
			bytes,
		});
	});
