import { useWatch } from 'react-hook-form';

import { useEditor } from '@/components/SalesEditor/EditorContext';

export const useLine = (rowKey: string) =>
	useWatch({ control: useEditor().control, name: `rows.${rowKey}` });

/** Only then does a line's rate matter. */
export const useIsTaxed = () =>
	useWatch({ control: useEditor().control, name: 'taxMode' }) === 'standard';
