import { Command } from 'commander';

import { description, name, version } from '@/package.json';

import { DEFAULT_MODEL, installModel } from './assistant/installModel';
import { modelFolder } from './assistant/languageModel';
import { lockDataDir } from './backup/lock';
import { addOperatorCommands } from './commands/operator';
import { SETTINGS } from './commands/settingsHelp';
import { readConfig } from './config';
import { fillWithExample } from './demo/example';
import { EXAMPLE_LOGIN } from './demo/exampleData';
import { standInServices } from './demo/standIn';
import { listen } from './listen';
import { realServices } from './services';

const program = new Command(name).description(description).version(version);
program.addHelpText('after', SETTINGS);

program
	.command('serve', { isDefault: true })
	.description('serve the app and its API')
	.action(async () => {
		const config = readConfig(process.env);
		lockDataDir(config);
		const address = await listen(realServices(config));
		console.log(`Freelancer Office runs at ${address}\nIts data is in ${config.dataDir}`);
	});

program
	.command('demo')
	.description('serve an example business from memory; nothing is stored or sent')
	.action(async () => {
		const services = standInServices(readConfig(process.env));
		await fillWithExample(services);
		const { email, password } = EXAMPLE_LOGIN;
		console.log(
			`The demo runs at ${await listen(services)}\nSign in as ${email}, password ${password}`,
		);
	});

program
	.command('install-model')
	.description('install a local language model for full translations')
	.argument('[source]', 'hf:owner/repository/file.gguf, a GGUF file or its folder', DEFAULT_MODEL)
	.action(async (source: string) => {
		const folder = modelFolder(readConfig(process.env));
		await installModel(folder, source);
		console.log(`The model is installed in ${folder}`);
	});

addOperatorCommands(program);

program.parseAsync().catch((error: Error) => program.error(error.message));
