/** Where a syntax keeps each business term of EN 16931. Several paths are tried in turn. */
export interface Syntax {
	typeCode: string;
	number: string;
	date: string;
	currency: string;
	notes: string;
	seller: string;
	buyer: string;
	party: {
		name: string[];
		taxIds: string;
		street: string;
		postcode: string;
		city: string;
		country: string;
	};
	net: string;
	vat: string;
	gross: string;
	payable: string;
	dueDate: string[];
	terms: string;
	iban: string;
	taxes: string;
	tax: { rate: string; basis: string; vat: string; category: string };
	lines: string;
	line: { text: string; qty: string; net: string };
}

const UBL_TOTALS = 'LegalMonetaryTotal';

const UBL: Syntax = {
	typeCode: 'InvoiceTypeCode|CreditNoteTypeCode',
	number: 'ID',
	date: 'IssueDate',
	currency: 'DocumentCurrencyCode',
	notes: 'Note',
	seller: 'AccountingSupplierParty/Party',
	buyer: 'AccountingCustomerParty/Party',
	party: {
		name: ['PartyLegalEntity/RegistrationName', 'PartyName/Name'],
		taxIds: 'PartyTaxScheme/CompanyID',
		street: 'PostalAddress/StreetName',
		postcode: 'PostalAddress/PostalZone',
		city: 'PostalAddress/CityName',
		country: 'PostalAddress/Country/IdentificationCode',
	},
	net: `${UBL_TOTALS}/TaxExclusiveAmount`,
	vat: 'TaxTotal/TaxAmount',
	gross: `${UBL_TOTALS}/TaxInclusiveAmount`,
	payable: `${UBL_TOTALS}/PayableAmount`,
	dueDate: ['DueDate', 'PaymentMeans/PaymentDueDate'],
	terms: 'PaymentTerms/Note',
	iban: 'PaymentMeans/PayeeFinancialAccount/ID',
	taxes: 'TaxTotal/TaxSubtotal',
	tax: {
		rate: 'TaxCategory/Percent',
		basis: 'TaxableAmount',
		vat: 'TaxAmount',
		category: 'TaxCategory/ID',
	},
	lines: 'InvoiceLine|CreditNoteLine',
	line: { text: 'Item/Name', qty: 'InvoicedQuantity|CreditedQuantity', net: 'LineExtensionAmount' },
};

// The second name of each step is that of ZUGFeRD 1.
const HEAD = 'ExchangedDocument|HeaderExchangedDocument';
const TRADE = 'SupplyChainTradeTransaction|SpecifiedSupplyChainTradeTransaction';
const AGREEMENT = `${TRADE}/ApplicableHeaderTradeAgreement|ApplicableSupplyChainTradeAgreement`;
const SETTLEMENT = `${TRADE}/ApplicableHeaderTradeSettlement|ApplicableSupplyChainTradeSettlement`;
const TOTALS = `${SETTLEMENT}/SpecifiedTradeSettlementHeaderMonetarySummation|SpecifiedTradeSettlementMonetarySummation`;

const CII: Syntax = {
	typeCode: `${HEAD}/TypeCode`,
	number: `${HEAD}/ID`,
	date: `${HEAD}/IssueDateTime/DateTimeString`,
	currency: `${SETTLEMENT}/InvoiceCurrencyCode`,
	notes: `${HEAD}/IncludedNote/Content`,
	seller: `${AGREEMENT}/SellerTradeParty`,
	buyer: `${AGREEMENT}/BuyerTradeParty`,
	party: {
		name: ['Name'],
		taxIds: 'SpecifiedTaxRegistration/ID',
		street: 'PostalTradeAddress/LineOne',
		postcode: 'PostalTradeAddress/PostcodeCode',
		city: 'PostalTradeAddress/CityName',
		country: 'PostalTradeAddress/CountryID',
	},
	net: `${TOTALS}/TaxBasisTotalAmount`,
	vat: `${TOTALS}/TaxTotalAmount`,
	gross: `${TOTALS}/GrandTotalAmount`,
	payable: `${TOTALS}/DuePayableAmount`,
	dueDate: [`${SETTLEMENT}/SpecifiedTradePaymentTerms/DueDateDateTime/DateTimeString`],
	terms: `${SETTLEMENT}/SpecifiedTradePaymentTerms/Description`,
	iban: `${SETTLEMENT}/SpecifiedTradeSettlementPaymentMeans/PayeePartyCreditorFinancialAccount/IBANID`,
	taxes: `${SETTLEMENT}/ApplicableTradeTax`,
	tax: {
		rate: 'RateApplicablePercent|ApplicablePercent',
		basis: 'BasisAmount',
		vat: 'CalculatedAmount',
		category: 'CategoryCode',
	},
	lines: `${TRADE}/IncludedSupplyChainTradeLineItem`,
	line: {
		text: 'SpecifiedTradeProduct/Name',
		qty: 'SpecifiedLineTradeDelivery|SpecifiedSupplyChainTradeDelivery/BilledQuantity',
		net: 'SpecifiedLineTradeSettlement|SpecifiedSupplyChainTradeSettlement/SpecifiedTradeSettlementLineMonetarySummation|SpecifiedTradeSettlementMonetarySummation/LineTotalAmount',
	},
};

/** By the name of the root element. */
export const SYNTAXES: Record<string, Syntax> = {
	Invoice: UBL,
	CreditNote: UBL,
	CrossIndustryInvoice: CII,
	CrossIndustryDocument: CII,
};
