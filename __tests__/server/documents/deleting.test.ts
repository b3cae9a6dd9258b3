import { openSales } from '@/__tests__/support/sales';

it("deletes an upload with its last document, and never an invoice's file", async () => {
	const office = await openSales();
	const upload = await office.upload('private', 'photo.jpg');
	const issued = (await office.invoice()).fileKey;
	const documents = [];
	for (const fileKey of [upload, upload, issued])
		documents.push(await office.post('/documents', { fileKey }));
	const statuses = [];
	for (const { id, fileKey } of documents) {
		await office.delete(`/documents/${id}`);
		statuses.push((await office.request('GET', `/files/${fileKey}`)).status);
	}
	expect(statuses).toEqual([200, 404, 200]);
});
