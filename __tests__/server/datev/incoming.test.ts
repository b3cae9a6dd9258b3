import { unzipSync } from 'fflate';

import { openBooks } from '@/__tests__/support/datev';
import { analyse, invoiceXml } from '@/__tests__/support/papers';
import { localReader } from '@/server/reading/reader';

it("hands a supplier's XRechnung over as it came, with a PDF view beside it", async () => {
	const office = await openBooks({ services: { reader: localReader() } });
	const xml = Buffer.from(invoiceXml());
	const { id } = await analyse(office, xml, 'download');
	const amounts = [{ vatRate: 19, gross: '119.00' }];
	await office.post(`/documents/${id}/book`, {
		supplier: 'Nord',
		docDate: '2027-03-01',
		category: 'goods',
		amounts,
	});
	const files = unzipSync((await office.exportTo('2027-03-31')).files['Belege_1.zip']);
	expect(Object.keys(files)).toEqual(['document.xml', '0001_Nord.xml', '0001_Nord.pdf']);
	expect(Buffer.from(files['0001_Nord.xml'])).toEqual(xml);
	expect(Buffer.from(files['0001_Nord.pdf']).toString('latin1', 0, 5)).toBe('%PDF-');
});
