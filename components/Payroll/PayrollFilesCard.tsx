import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { findingMessage } from '@/locales/describeFinding';
import { unwrap } from '@/utils/api/client';
import { downloadFile, filePath } from '@/utils/api/files';
import { payrollApi, type PayrollMonth } from '@/utils/api/team';
import { confirm } from '@/utils/confirm';

import { PROGRAM_NAMES } from './programNames';

interface PayrollFilesCardProps {
	payroll: PayrollMonth;
}

export function PayrollFilesCard({
	payroll: { month, findings, exports, hasNews },
}: PayrollFilesCardProps) {
	const { t, i18n } = useTranslation(['team', 'common']);
	const format = useFormat();
	const download = useAction((fileKey: string) => downloadFile(filePath(fileKey)));
	const create = useAction(
		(isRestart: boolean) => unwrap(payrollApi.exports.$post({ json: { month, isRestart } })),
		{
			onSuccess: ({ fileKey }) => download.run(fileKey),
		},
	);
	const [isBlocked, hasFiles] = [findings.length > 0, exports.length > 0];

	const handleRestart = async () => {
		const question = { title: t('payroll.restart'), message: t('payroll.restartHint') };
		if (await confirm({ ...question, confirmLabel: t('payroll.create') })) create.run(true);
	};

	return (
		<Card title={t('payroll.file')} icon='document-text-outline'>
			{isBlocked && (
				<Banner tone='warning' text={findings.map((one) => findingMessage(i18n, one)).join('\n')} />
			)}
			{!isBlocked && !hasNews && <Text tone='muted'>{t('errors.noNewHours')}</Text>}
			{!isBlocked && hasNews && hasFiles && <Banner text={t('payroll.correctionHint')} />}
			<Button
				label={t('payroll.create')}
				onPress={() => create.run(false)}
				isBusy={create.isBusy}
				isDisabled={isBlocked || !hasNews}
				needsConnection
			/>
			{hasFiles && (
				<View>
					{exports.map(({ id, serial, program, createdAt, fileKey }) => (
						<ListRow
							key={id}
							title={
								serial > 1
									? t('payroll.correction', { number: serial - 1 })
									: t('payroll.wholeMonth')
							}
							subtitle={`${PROGRAM_NAMES[program]} · ${format.dateTime(createdAt)}`}
							trailing={
								<IconButton
									icon='download-outline'
									label={t('common:download')}
									onPress={() => download.run(fileKey)}
								/>
							}
						/>
					))}
					<Button
						variant='plain'
						label={t('payroll.restart')}
						onPress={handleRestart}
						isDisabled={isBlocked}
					/>
				</View>
			)}
		</Card>
	);
}
