import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/Columns';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useDocument } from '@/hooks/useDocuments';

import { DocumentMenu } from './DocumentMenu';
import { DocumentPage } from './DocumentPage';
import { DocumentPanel } from './DocumentPanel';

interface DocumentScreenProps {
	id: string;
}

export function DocumentScreen({ id }: DocumentScreenProps) {
	const { t } = useTranslation(['documents', 'common']);
	const query = useDocument(id);
	const [isBooking, setIsBooking] = useState(false);
	const { data } = query;
	const title = data ? (data.supplier ?? t(`kinds.${data.kind}`)) : t('common:modules.documents');
	return (
		<Screen
			title={title}
			backTo='/documents'
			actions={
				data && <DocumentMenu title={title} document={data} onBook={() => setIsBooking(true)} />
			}>
			<QueryView query={query}>
				{(document) => (
					<Columns
						isEven
						main={<DocumentPage document={document} />}
						side={
							<DocumentPanel document={document} isBooking={isBooking} onBooking={setIsBooking} />
						}
					/>
				)}
			</QueryView>
		</Screen>
	);
}
