import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { documentApi, type Explanation } from '@/utils/api/documents';

import { writtenIn } from './writtenIn';

interface TranslationProps {
	id: string;
	explanation: Explanation;
}

/** What the language model makes of the whole text, or how to get a model. */
export function Translation({
	id,
	explanation: { language, hasModel, translation },
}: TranslationProps) {
	const { t } = useTranslation('documents');
	const { run, isBusy } = useAction(() =>
		documentApi.translate.$post({ param: { id }, json: { language } }),
	);
	const own = writtenIn(language);
	if (translation?.status === 'working') return <Banner text={t('assistant.working')} />;
	if (translation?.status === 'done') {
		return (
			<Section title={t('assistant.translation')}>
				<Text variant='caption' tone='muted'>
					{t('assistant.modelMade')}
				</Text>
				{!translation.isComplete && <Banner tone='warning' text={t('assistant.incomplete')} />}
				{!!translation.summary && (
					<Text variant='strong' {...own}>
						{translation.summary}
					</Text>
				)}
				<Text {...own}>{translation.text}</Text>
			</Section>
		);
	}
	if (!hasModel)
		return (
			<Text variant='caption' tone='muted' selectable>
				{t('errors.noModel')}
			</Text>
		);
	return (
		<>
			{translation && <Banner tone='danger' text={t('assistant.failed')} />}
			<Button
				variant='outlined'
				icon='language'
				label={t('assistant.translate')}
				onPress={run}
				isBusy={isBusy}
				needsConnection
			/>
		</>
	);
}
