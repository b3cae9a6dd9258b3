import { type FileOwner, localTime } from './header';

export const DOCUMENTS_PER_PACKAGE = 4999;

export interface IndexedDocument {
	guid: string;
	isOutgoing: boolean;
	/** Made with `asciiName`, so nothing in them needs escaping. */
	fileNames: string[];
}

type Recipient = Pick<FileOwner, 'consultantNo' | 'clientNo' | 'documentsToInbox' | 'createdAt'>;

/** The `document.xml` of a package for DATEV Unternehmen online, version 6. */
export function documentIndex(recipient: Recipient, documents: IndexedDocument[]): string {
	const processId = recipient.documentsToInbox ? 1 : 2;
	const entries = documents.flatMap(({ guid, isOutgoing, fileNames }) => [
		`\t\t<document guid="${guid}" type="${isOutgoing ? 2 : 1}" processID="${processId}">`,
		...fileNames.map((name) => `\t\t\t<extension xsi:type="File" name="${name}"/>`),
		'\t\t</document>',
	]);
	return `<?xml version="1.0" encoding="UTF-8"?>
<archive xmlns="http://xml.datev.de/bedi/tps/document/v06.0" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" version="6.0" generatingSystem="Freelancer Office">
	<header>
		<date>${localTime(recipient.createdAt)}</date>
		<consultantNumber>${recipient.consultantNo}</consultantNumber>
		<clientNumber>${recipient.clientNo}</clientNumber>
	</header>
	<content>
${entries.join('\n')}
	</content>
</archive>
`;
}
