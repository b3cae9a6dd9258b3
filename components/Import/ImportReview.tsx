import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { type ImportInput, importInput, type ImportKind } from '@/domain/imports/schemas';
import { useImport } from '@/hooks/useImport';
import type { ImportResult } from '@/utils/api/imports';

import { ColumnChoices } from './ColumnChoices';
import { ImportCounts } from './ImportCounts';
import { ImportFaults } from './ImportFaults';
import { ImportOptions } from './ImportOptions';
import { ImportRows } from './ImportRows';
import { MODULES } from './lists';

interface ImportReviewProps {
	kind: ImportKind;
	name: string;
	fileKey: string;
	/** The button for choosing another file. */
	picker: ReactNode;
	onDone: (result: ImportResult) => void;
}

export function ImportReview({ kind, name, fileKey, picker, onDone }: ImportReviewProps) {
	const { t } = useTranslation('imports');
	const [input, setInput] = useState(() => importInput.parse({ kind, fileKey }));
	const { preview, commit } = useImport(input, onDone);
	const handleChange = (change: Partial<ImportInput>) => setInput({ ...input, ...change });
	const { added = 0, updated = 0, faulty = 0 } = preview.data?.counts ?? {};
	const footer = preview.data && (
		<Button
			label={t('run', { count: added + updated })}
			isBusy={commit.isBusy}
			isDisabled={preview.isPlaceholderData || faulty > 0 || added + updated === 0}
			needsConnection
			onPress={() => commit.run()}
		/>
	);
	return (
		<Screen title={t('title')} backTo={`/${MODULES[kind]}`} footer={footer}>
			<Card title={name} icon='grid-outline' className='md:items-start'>
				{preview.data && <ImportCounts counts={preview.data.counts} />}
				{picker}
			</Card>
			<QueryView query={preview}>
				{(data) => (
					<Columns
						isEven
						main={
							<>
								<ImportFaults preview={data} />

								<ImportOptions preview={data} input={input} onChange={handleChange} />
								<ColumnChoices preview={data} input={input} onChange={handleChange} />
							</>
						}
						side={<ImportRows preview={data} />}
					/>
				)}
			</QueryView>
		</Screen>
	);
}
