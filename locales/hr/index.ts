import account from './account.json';
import bank from './bank.json';
import checks from './checks.json';
import common from './common.json';
import customers from './customers.json';
import datev from './datev.json';
import documents from './documents.json';
import editor from './editor.json';
import expenses from './expenses.json';
import imports from './imports.json';
import offline from './offline.json';
import sales from './sales.json';
import settings from './settings.json';
import tax from './tax.json';
import team from './team.json';

export default {
	account,
	bank,
	checks,
	common,
	customers,
	datev,
	documents,
	editor,
	expenses,
	imports,
	offline,
	sales,
	settings,
	tax,
	team,
};
