import { strToU8, zipSync } from 'fflate';

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function cell(value, column, row) {
	const place = `r="${String.fromCharCode(65 + column)}${row}"`;
	if (typeof value === 'number') return `<c ${place}><v>${value}</v></c>`;
	const text = value.replaceAll('&', '&amp;');
	return `<c ${place} t="inlineStr"><is><t>${text}</t></is></c>`;
}

const rowXml = (cells, index) =>
	`<row r="${index + 1}">${cells.map((value, column) => cell(value, column, index + 1)).join('')}</row>`;

/** The smallest xlsx file with these rows, and `extra` XML after them. */
export const workbookOf = (rows, extra = '') =>
	zipSync({
		'xl/workbook.xml': strToU8(
			`<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets><sheet name="Tabelle1" sheetId="1" r:id="rId1"/></sheets></workbook>`,
		),
		'xl/_rels/workbook.xml.rels': strToU8(
			`<Relationships><Relationship Id="rId1" Type="${RELATIONS}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
		),
		'xl/worksheets/sheet1.xml': strToU8(
			`<worksheet ${MAIN}><sheetData>${rows.map(rowXml).join('')}${extra}</sheetData></worksheet>`,
		),
	});
