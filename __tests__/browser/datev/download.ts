import { readFileSync } from 'node:fs';

/** Presses the button and gives the bytes of the file that it downloads. */
export async function downloadBy(page, name) {
	const download = page.waitForEvent('download');
	await page.getByRole('button', { name }).filter({ visible: true }).click();
	return readFileSync(await (await download).path());
}
