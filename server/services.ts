import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { type Db, openDatabase } from '@/db/connection';

import { type LanguageModel, localModel } from './assistant/languageModel';
import type { BankConnector } from './bank/connector';
import { createFintsConnector } from './bank/fints/connector';
import type { Config } from './config';
import { type Mailer, smtpMailer } from './mail/mailer';
import { type DocumentReader, localReader } from './reading/reader';
import { ericFiling } from './tax/eric/ericFiling';
import type { TaxFiling } from './tax/filing';

/** The database and the adapters to the world outside. */
export interface Services {
	db: Db;
	config: Config;
	isDemo: boolean;
	/** Null where the operator has set no FinTS product ID. */
	bank: BankConnector | null;
	clock: () => Date;
	/** Null where the operator has set up no mail. */
	mailer: Mailer | null;
	model: LanguageModel;
	reader: DocumentReader;
	/** Null where the operator has installed no ERiC. */
	taxFiling: TaxFiling | null;
}

export const databaseFile = (config: Config): string => join(config.dataDir, 'office.db');

export function realServices(config: Config, open = openDatabase): Services {
	mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
	return {
		db: open(databaseFile(config)),
		config,
		isDemo: false,
		bank: config.fintsProductId ? createFintsConnector(config.fintsProductId) : null,
		clock: () => new Date(),
		mailer: config.smtp && smtpMailer(config.smtp),
		model: localModel(config),
		reader: localReader(),
		taxFiling: config.eric && ericFiling(config.eric),
	};
}
