import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Disclosure } from '@/components/Disclosure';
import { useEditor, useSlice } from '@/components/SalesEditor/EditorContext';
import type { FoldName } from '@/utils/salesEditor/fieldPlaces';

interface FoldProps {
	name: FoldName;
	/** What is set inside, so that nothing takes effect unseen. */
	facts: (string | false | null | undefined)[];
	children: ReactNode;
}

export function Fold({ name, facts, children }: FoldProps) {
	const { t } = useTranslation('editor');
	const { view } = useEditor();
	return (
		<Disclosure
			title={t(`folds.${name}`)}
			summary={facts.filter(Boolean).join(' · ')}
			isOpen={useSlice(view.unfolded, (open) => open.has(name))}
			onToggle={() => view.toggle(name)}>
			<View className='gap-4 pb-4'>{children}</View>
		</Disclosure>
	);
}
