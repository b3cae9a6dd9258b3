import { router } from 'expo-router';
import { useState } from 'react';

import { newId } from '@/utils/newId';

import { SalesEditorScreen } from './SalesEditorScreen';

interface NewSalesDocScreenProps {
	type?: string;
	customerId?: string;
	draftId?: string;
}

/** The draft's id joins the address at the first change, so that a reload finds the draft again. */
export function NewSalesDocScreen({ type, customerId, draftId }: NewSalesDocScreenProps) {
	const [id] = useState(() => draftId ?? newId());
	const start = {
		type: type === 'invoice' ? type : 'quote',
		customerId,
		isFresh: !draftId,
	} as const;
	return (
		<SalesEditorScreen
			address={{ id, start }}
			onFirstChange={() => router.setParams({ draftId: id })}
		/>
	);
}
