import type { AccountRole, TaxCase } from '@/domain/ledger/postings';

import type { PersonRole } from './schemas';

export type LedgerRole = Exclude<AccountRole, PersonRole>;

type Entry = readonly [skr03: number, skr04: number, name: string];
type Table = Partial<Record<LedgerRole | TaxCase | `${LedgerRole}.${TaxCase}`, Entry>>;

/** Accounts that never carry tax, whatever the tax case of the row. */
const NEUTRAL = {
	bank: [1200, 1800, 'Bank'],
	cash: [1000, 1600, 'Kasse'],
	transit: [1360, 1460, 'Geldtransit'],
	offset: [1590, 1370, 'Durchlaufende Posten'],
	privateDeposit: [1890, 2180, 'Privateinlagen'],
	privateWithdrawal: [1800, 2100, 'Privatentnahmen'],
	vatPrepayment: [1780, 3820, 'Umsatzsteuer-Vorauszahlungen'],
	taxWithheld: [1543, 1456, 'Einbehaltene Bauabzugsteuer'],
	downPaymentRequested: [1593, 1495, 'Angeforderte Anzahlungen'],
} as const satisfies Table;

const SALES = {
	'revenue.vat19': [8400, 4400, 'Erlöse 19 %'],
	'revenue.vat7': [8300, 4300, 'Erlöse 7 %'],
	'revenue.photovoltaic': [8290, 4290, 'Erlöse 0 % (Photovoltaik)'],
	'revenue.exempt': [8100, 4100, 'Steuerfreie Umsätze'],
	'revenue.smallBusiness': [8192, 4184, 'Erlöse als Kleinunternehmer'],
	'revenue.reverseCharge': [8337, 4337, 'Erlöse nach § 13b'],
	'revenue.euService': [8336, 4336, 'Leistungen in die EU'],
	'revenue.euGoods': [8125, 4125, 'Lieferungen in die EU'],
	'revenue.export': [8120, 4120, 'Ausfuhrlieferungen'],
	'revenue.nonEuService': [8338, 4338, 'Leistungen in Drittländer'],
	'downPaymentReceived.vat19': [1718, 3272, 'Erhaltene Anzahlungen 19 %'],
	'downPaymentReceived.vat7': [1711, 3260, 'Erhaltene Anzahlungen 7 %'],
	'downPaymentReceived.photovoltaic': [1714, 3264, 'Erhaltene Anzahlungen 0 %'],
	downPaymentReceived: [1710, 3250, 'Erhaltene Anzahlungen ohne Steuer'],
	'skontoGranted.vat19': [8736, 4736, 'Gewährte Skonti 19 %'],
	'skontoGranted.vat7': [8731, 4731, 'Gewährte Skonti 7 %'],
	'skontoGranted.photovoltaic': [8734, 4734, 'Gewährte Skonti 0 %'],
	'skontoGranted.reverseCharge': [8741, 4741, 'Gewährte Skonti § 13b'],
	'skontoGranted.euService': [8742, 4742, 'Gewährte Skonti, Leistungen in die EU'],
	'skontoGranted.euGoods': [8743, 4743, 'Gewährte Skonti, Lieferungen in die EU'],
	'badDebt.vat19': [2406, 6936, 'Forderungsverluste 19 %'],
	'badDebt.vat7': [2401, 6931, 'Forderungsverluste 7 %'],
	badDebt: [2400, 6930, 'Forderungsverluste ohne Steuer'],
} as const satisfies Table;

const COSTS = {
	'goods.input19': [3400, 5400, 'Wareneingang 19 %'],
	'goods.input7': [3300, 5300, 'Wareneingang 7 %'],
	'goods.boughtEuGoods19': [3425, 5425, 'EU-Erwerb 19 %'],
	'goods.boughtEuGoods7': [3420, 5420, 'EU-Erwerb 7 %'],
	goods: [3200, 5200, 'Wareneingang'],
	// No short key says "acquisition without deduction", so these serve every category.
	boughtEuGoods19NoDeduction: [3435, 5435, 'EU-Erwerb 19 % ohne Vorsteuer'],
	boughtEuGoods7NoDeduction: [3430, 5430, 'EU-Erwerb 7 % ohne Vorsteuer'],
	'rawMaterial.input19': [3030, 5130, 'Roh- und Hilfsstoffe 19 %'],
	'rawMaterial.input7': [3010, 5110, 'Roh- und Hilfsstoffe 7 %'],
	rawMaterial: [3000, 5100, 'Roh- und Hilfsstoffe'],
	'subcontractor.input19': [3106, 5906, 'Fremdleistungen 19 %'],
	'subcontractor.input7': [3108, 5908, 'Fremdleistungen 7 %'],
	'subcontractor.noInput': [3109, 5909, 'Fremdleistungen ohne Vorsteuer'],
	'subcontractor.boughtBuildingWork': [3120, 5920, 'Bauleistungen § 13b'],
	'subcontractor.boughtEuService': [3123, 5923, 'Leistungen aus der EU'],
	'subcontractor.boughtForeignService': [3125, 5925, 'Leistungen aus Drittländern'],
	'subcontractor.boughtBuildingWorkNoDeduction': [3140, 5940, 'Bauleistungen ohne Vorsteuer'],
	'subcontractor.boughtEuServiceNoDeduction': [3143, 5943, 'EU-Leistungen ohne Vorsteuer'],
	'subcontractor.boughtForeignServiceNoDeduction': [3145, 5945, 'Drittland ohne Vorsteuer'],
	subcontractor: [3100, 5900, 'Fremdleistungen'],
	smallTools: [4985, 6845, 'Werkzeuge und Kleingeräte'],
	lowValueAsset: [480, 670, 'Geringwertige Wirtschaftsgüter'],
	workClothes: [4980, 6850, 'Sonstiger Betriebsbedarf'],
	equipmentHire: [4960, 6835, 'Mieten für Geräte'],
	waste: [4969, 6859, 'Abfallbeseitigung'],
	fuel: [4530, 6530, 'Laufende Fahrzeugkosten'],
	vehicleRepair: [4540, 6540, 'Fahrzeugreparaturen'],
	vehicleLeasing: [4570, 6560, 'Fahrzeugleasing'],
	vehicleInsurance: [4520, 6520, 'Fahrzeugversicherungen'],
	vehicleTax: [4510, 7685, 'Kfz-Steuer'],
	rent: [4210, 6310, 'Miete'],
	energy: [4240, 6325, 'Gas, Strom, Wasser'],
	phone: [4920, 6805, 'Telefon'],
	internet: [4925, 6810, 'Internet'],
	software: [4964, 6837, 'Lizenzen'],
	officeSupplies: [4930, 6815, 'Bürobedarf'],
	postage: [4910, 6800, 'Porto'],
	bankFees: [4970, 6855, 'Nebenkosten des Geldverkehrs'],
	insurance: [4360, 6400, 'Versicherungen'],
	dues: [4380, 6420, 'Beiträge'],
	accidentInsurance: [4138, 6120, 'Berufsgenossenschaft'],
	advertising: [4600, 6600, 'Werbekosten'],
	advice: [4950, 6825, 'Rechts- und Beratungskosten'],
	bookkeeping: [4955, 6830, 'Buchführungskosten'],
	training: [4945, 6821, 'Fortbildung'],
	books: [4940, 6820, 'Fachliteratur'],
	fares: [4673, 6673, 'Reisekosten Unternehmer, Fahrt'],
	lodging: [4676, 6680, 'Reisekosten Unternehmer, Übernachtung'],
	entertainment: [4650, 6640, 'Bewirtungskosten'],
	entertainmentNotDeductible: [4654, 6644, 'Nicht abzugsfähige Bewirtung'],
	other: [4900, 6300, 'Sonstige Aufwendungen'],
} as const satisfies Table;

export const STANDARD_ACCOUNTS = { ...SALES, ...COSTS, ...NEUTRAL };

/** One account that can be overridden: a role, a role in one tax case, or a tax case. */
export type Slot = keyof typeof STANDARD_ACCOUNTS;

export const isSlot = (name: string): name is Slot => Object.hasOwn(STANDARD_ACCOUNTS, name);

export const SLOTS = Object.keys(STANDARD_ACCOUNTS).filter(isSlot);

export const groupOf = (slot: Slot) =>
	slot in NEUTRAL ? 'neutral' : slot in SALES ? 'sales' : 'costs';

export function slotOf(role: LedgerRole, taxCase: TaxCase | null): Slot {
	// Skonto in a case with no account of its own reduces the revenue itself.
	const general = role === 'skontoGranted' ? `revenue.${taxCase}` : role;
	const own = role in NEUTRAL ? [] : [`${role}.${taxCase}`, `${taxCase}`];
	const slot = [...own, general].find(isSlot);
	if (!slot) throw new RangeError(`No account for ${role} with ${taxCase}`);
	return slot;
}
