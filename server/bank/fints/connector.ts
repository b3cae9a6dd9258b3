import type { BankingInformation, FinTSClient, FinTSConfig } from 'lib-fints';

import type { ChoiceQuestion } from '@/domain/bank/schemas';
import type { BankConnector, Conversation, FetchRequest } from '@/server/bank/connector';
import { accountName } from '@/server/bank/statements/values';

import { approve } from './approval';
import { fetchBookings } from './bookings';
import { createClient, loadFints } from './client';
import { bankFailure } from './failure';
import { internet, type Network } from './network';

/** FinTS allows five characters. */
const PRODUCT_VERSION = '1.0';

/** The value of `tanMediaRequirement` for a method that needs a named device. */
const MEDIUM_REQUIRED = 2;

interface Memory {
	information: BankingInformation;
	tanMethodId?: number;
	tanMediaName?: string;
}

async function configFor(productId: string, { access, pin }: FetchRequest): Promise<FinTSConfig> {
	const { FinTSConfig: Config } = await loadFints();
	const { url, bankCode, userId, memory } = access;
	if (!memory)
		return Config.forFirstTimeUse(productId, PRODUCT_VERSION, url, bankCode, userId, pin);
	const { information, tanMethodId, tanMediaName }: Memory = JSON.parse(memory);
	const config = Config.fromBankingInformation(
		productId,
		PRODUCT_VERSION,
		information,
		userId,
		pin,
	);
	// Set directly: a bank's update of its parameters empties the lists that the selectors check.
	return Object.assign(config, { tanMethodId, tanMediaName });
}

const memoryOf = ({ bankingInformation, tanMethodId, tanMediaName }: FinTSConfig): string =>
	JSON.stringify({ information: bankingInformation, tanMethodId, tanMediaName } satisfies Memory);

/** Asks only where there is a choice. */
async function* choose(
	kind: ChoiceQuestion['kind'],
	options: ChoiceQuestion['options'],
): Conversation<string | undefined> {
	return options.length > 1 ? yield { kind, options } : options[0]?.value;
}

async function* synchronize(fints: FinTSClient): Conversation<boolean> {
	return yield* approve(fints, await fints.synchronize(), (reference, tan) =>
		fints.synchronizeWithTan(reference, tan),
	);
}

/** The first dialog only learns the TAN methods; the accounts come with the second. */
async function* signIn(fints: FinTSClient): Conversation<void> {
	const { config } = fints;
	yield* synchronize(fints);
	const methods = config.availableTanMethods.map(({ id, name }) => ({
		value: `${id}`,
		label: name,
	}));
	const method = yield* choose('method', methods);
	if (method) fints.selectTanMethod(Number(method));
	yield* synchronize(fints);
	if (config.selectedTanMethod?.tanMediaRequirement !== MEDIUM_REQUIRED) return;
	const media = config.selectedTanMethod.activeTanMedia.map((name) => ({
		value: name,
		label: name,
	}));
	const medium = yield* choose('medium', media);
	if (medium) fints.selectTanMedia(medium);
}

async function* chooseAccount(fints: FinTSClient, wanted: string | undefined) {
	const accounts = (fints.config.bankingInformation.upd?.bankAccounts ?? [])
		.filter(
			({ accountNumber, currency }) =>
				(currency || 'EUR') === 'EUR' && fints.canGetAccountStatements(accountNumber),
		)
		.map(({ accountNumber, iban, product, bank }) => ({
			value: accountNumber,
			iban: iban || accountName(`${bank.bankId}/${accountNumber}`) || accountNumber,
			product,
		}));
	const options = accounts.map(({ value, iban, product }) => ({
		value,
		label: [product, iban].filter(Boolean).join(' '),
	}));
	const number = wanted ?? (yield* choose('account', options));
	const account = accounts.find(({ value }) => value === number);
	if (!account) throw bankFailure('bankNoAccount');
	return account;
}

/** Talks FinTS 3.0 with PIN and TAN to the bank's own server. */
export const createFintsConnector = (
	productId: string,
	network: Network = internet,
): BankConnector => ({
	async *fetch(request) {
		const client = await createClient(await configFor(productId, request), network);
		const { fints } = client;
		if (!request.access.memory) yield* signIn(fints);
		const { value, iban } = yield* chooseAccount(fints, request.providerAccountId);
		const bookings = yield* fetchBookings(client, value, request.from(iban), request.to);
		return {
			...bookings,
			access: { ...request.access, memory: memoryOf(fints.config) },
			providerAccountId: value,
			iban,
			bankName: fints.config.bankingInformation.bpd?.bankName ?? '',
		};
	},
});
