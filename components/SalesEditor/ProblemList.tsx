import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { useStore } from '@/utils/store';

import { useEditor } from './EditorContext';
import { FindingRow } from './FindingRow';
import { Spot } from './Spot';

const MOST_LISTED = 8;

export function ProblemList() {
	const { t } = useTranslation('editor');
	const findings = useStore(useEditor().problems.list);
	if (findings.length === 0) return null;
	return (
		<Spot field='problems'>
			<Banner tone='danger' text={t('problems')}>
				<View>
					{findings.slice(0, MOST_LISTED).map((finding) => (
						<FindingRow key={finding.field} finding={finding} tone='danger' />
					))}
				</View>
			</Banner>
		</Spot>
	);
}
