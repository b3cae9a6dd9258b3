import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { LANGUAGE_NAMES } from '@/locales/names';
import { TEXT_SLOTS } from '@/domain/sales/schemas';
import { useTexts } from '@/hooks/useTexts';
import type { SavedText } from '@/utils/api/sales';

import { excerptOf } from './excerpt';
import { TextDialog } from './TextDialog';

export function TextsScreen() {
	const { t } = useTranslation(['editor', 'common', 'checks']);
	const query = useTexts();
	const [draft, setDraft] = useState<ComponentProps<typeof TextDialog>['draft']>();
	const row = (text: SavedText) => (
		<ListRow
			key={text.id}
			title={text.name}
			subtitle={excerptOf(text.text)}
			onPress={() => setDraft(text)}>
			{text.defaultFor && (
				<Badge
					tone='action'
					label={`${t(`texts.defaults.${text.defaultFor}`)} · ${LANGUAGE_NAMES[text.language]}`}
				/>
			)}
		</ListRow>
	);
	return (
		<Screen title={t('texts.title')} width='narrow' backTo='/settings'>
			<Text tone='muted'>{t('texts.summary')}</Text>
			<QueryView query={query}>
				{(texts) =>
					TEXT_SLOTS.map((slot) => (
						<Card key={slot} title={t(`checks:fields.${slot}`)}>
							<View>
								{texts.filter((text) => text.slot === slot).map(row)}
								<Button
									variant='plain'
									icon='add'
									label={t('common:add')}
									className='self-start'
									onPress={() => setDraft({ slot })}
								/>
							</View>
						</Card>
					))
				}
			</QueryView>
			{draft && <TextDialog draft={draft} onClose={() => setDraft(undefined)} />}
		</Screen>
	);
}
