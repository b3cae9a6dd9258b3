/** What a person says a purchase was for. */
export const CATEGORIES = [
	'goods',
	'rawMaterial',
	'subcontractor',
	'smallTools',
	'lowValueAsset',
	'workClothes',
	'equipmentHire',
	'waste',
	'fuel',
	'vehicleRepair',
	'vehicleLeasing',
	'vehicleInsurance',
	'vehicleTax',
	'rent',
	'energy',
	'phone',
	'internet',
	'software',
	'officeSupplies',
	'postage',
	'bankFees',
	'insurance',
	'dues',
	'accidentInsurance',
	'advertising',
	'advice',
	'bookkeeping',
	'training',
	'books',
	'fares',
	'lodging',
	'entertainment',
	'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

/** A business meal posts 70 % as `entertainment` and 30 % as not deductible (§ 4 (5) EStG). */
export type CostRole = Category | 'entertainmentNotDeductible';

/** Purchases on which the buyer owes the VAT: § 13b UStG, and goods from the EU. */
export const SELF_ASSESSED_CASES = [
	'boughtBuildingWork',
	'boughtEuService',
	'boughtForeignService',
	'boughtEuGoods19',
	'boughtEuGoods7',
] as const;
export type SelfAssessedCase = (typeof SELF_ASSESSED_CASES)[number];

/** A small business books `noInput` gross, and owes self-assessed VAT without deducting it. */
export type PurchaseCase =
	'input19' | 'input7' | 'noInput' | SelfAssessedCase | `${SelfAssessedCase}NoDeduction`;
