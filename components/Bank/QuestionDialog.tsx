import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Input } from '@/components/Fields/Input';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { BankQuestion } from '@/domain/bank/schemas';
import type { DialogStep } from '@/server/bank/dialogs';
import { bankApi } from '@/utils/api/bank';
import { unwrap } from '@/utils/api/client';
import { errorText } from '@/utils/api/errors';

interface QuestionDialogProps {
	id: string;
	question: BankQuestion;
	onStep: (step: DialogStep) => void;
	onClose: () => void;
}

const dialogApi = bankApi.dialogs[':id'];

/** What the bank asks before it goes on: a choice, a TAN, or an approval in its app. */
export function QuestionDialog({ id, question, onStep, onClose }: QuestionDialogProps) {
	const { t } = useTranslation('bank');
	const [tan, setTan] = useState('');
	const { mutate, isPending, error } = useMutation({
		mutationFn: (answer: string) => unwrap(dialogApi.$post({ param: { id }, json: { answer } })),
		onSuccess: (step) => {
			setTan('');
			onStep(step);
		},
	});
	const isPolling = question.kind === 'approval' && question.mayPoll && !error;

	useEffect(() => {
		if (!isPolling || isPending) return;
		const timer = setTimeout(() => mutate(''), question.waitSeconds * 1000);
		return () => clearTimeout(timer);
	}, [isPolling, isPending, question, mutate]);

	const handleClose = () => {
		// If this does not arrive, the server forgets the dialog within minutes anyway.
		dialogApi.$delete({ param: { id } }).catch(() => {});
		onClose();
	};
	const handleAnswer = () => !isPending && mutate(tan);

	return (
		<Dialog title={t(`question.${question.kind}`)} onClose={handleClose}>
			{'options' in question ? (
				<View>
					{question.options.map(({ value, label }) => (
						<ListRow
							key={value}
							title={label}
							isDisabled={isPending}
							onPress={() => mutate(value)}
						/>
					))}
				</View>
			) : (
				<Text selectable>{question.challenge}</Text>
			)}
			{question.kind === 'tan' && question.image && (
				<Image
					source={question.image}
					alt={t('tanImage')}
					contentFit='contain'
					style={{ height: 220 }}
				/>
			)}
			{question.kind === 'tan' && (
				<Input
					label={t('fields.answer')}
					value={tan}
					onChangeText={setTan}
					onSubmitEditing={handleAnswer}
					autoComplete='one-time-code'
					autoFocus
				/>
			)}
			{error && <Banner tone='danger' text={errorText(error)} />}
			{'challenge' in question && (
				<Button
					label={t('next')}
					isBusy={isPending || isPolling}
					needsConnection
					onPress={handleAnswer}
				/>
			)}
		</Dialog>
	);
}
