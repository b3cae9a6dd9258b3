import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Select } from '@/components/Fields';
import { QueryView } from '@/components/QueryView';
import { Text } from '@/components/Text';
import { LANGUAGES } from '@/domain/languages';
import { useExplanation } from '@/hooks/useDocuments';
import { LANGUAGE_NAMES } from '@/locales/names';

import { Translation } from './Translation';
import { writtenIn } from './writtenIn';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

interface AssistantCardProps {
	id: string;
}

export function AssistantCard({ id }: AssistantCardProps) {
	const { t, i18n } = useTranslation('documents');
	const [language, setLanguage] = useState(LANGUAGES.find((one) => one === i18n.language) ?? 'de');
	const query = useExplanation(id, language);
	const own = writtenIn(language);
	return (
		<Card title={t('assistant.title')} icon='sparkles-outline'>
			<Select
				label={t('assistant.language')}
				options={OPTIONS}
				value={language}
				onChange={setLanguage}
			/>
			<QueryView query={query}>
				{(explanation) => (
					<>
						<Text {...own}>{explanation.summary}</Text>
						{explanation.deadlines.map(({ text, quote }) => (
							<View
								key={text}
								className='gap-1 rounded-md border-s-4 border-outline bg-background p-3'>
								<Text variant='strong' {...own}>
									{text}
								</Text>
								<Text variant='caption' tone='muted' {...writtenIn('de')}>{`„${quote}“`}</Text>
							</View>
						))}
						<Text variant='caption' tone='muted' {...own}>
							{explanation.notes.join(' ')}
						</Text>
						<Translation id={id} explanation={explanation} />
					</>
				)}
			</QueryView>
		</Card>
	);
}
