import type { Command } from 'commander';

import { replacePassword } from '@/server/accounts/passwords';
import { backUp } from '@/server/backup/backUp';
import { restore } from '@/server/backup/restore';
import { readConfig } from '@/server/config';

import { commandServices, describeBusinesses, exportRecords } from './records';

const config = () => readConfig(process.env);
const services = () => commandServices(config());

function addBackupCommands(program: Command): void {
	program
		.command('backup')
		.description('copy all data and files into one file, also while the server runs')
		.argument('[target]', 'a new file or an existing folder (default: DATA_DIR/backups)')
		.action(async (target?: string) => {
			console.log(`The backup is ${await backUp(config(), target)}`);
		});

	program
		.command('restore')
		.description('replace the data by a backup; the server must be stopped')
		.argument('<backup>', 'a file that the backup command made')
		.action(async (backup: string) => {
			const kept = await restore(config(), backup);
			console.log('The backup is restored. Each owner must now sign in and confirm it on Home.');
			if (kept) console.log(`The database that it replaced is ${kept}`);
		});
}

function addRecordCommands(program: Command): void {
	program
		.command('reset-password')
		.description('give an account a new random password, and end its sign-ins')
		.argument('<email>', "the account's address")
		.action(async (email: string) => {
			console.log(`The new password is ${await replacePassword(services(), email)}`);
		});

	program
		.command('list-businesses')
		.description('list every business with its id, closed ones too')
		.action(() => console.log(describeBusinesses(services()).join('\n') || 'There is none yet.'));

	program
		.command('export-records')
		.description("write a business's records and files to a ZIP, also those under retention")
		.argument('<business>', 'its id, from list-businesses')
		.argument('<file>', 'a new file')
		.action(async (business: string, file: string) => {
			await exportRecords(services(), business, file);
			console.log(`The records are in ${file}`);
		});
}

export function addOperatorCommands(program: Command): void {
	addBackupCommands(program);
	addRecordCommands(program);
}
