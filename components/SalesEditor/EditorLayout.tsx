import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Screen } from '@/components/Screen';

import { ConflictBanner } from './ConflictBanner';
import { CustomerSection } from './CustomerSection';
import { DatesFold } from './Folds/DatesFold';
import { PaymentFold } from './Folds/PaymentFold';
import { ReferencesFold } from './Folds/ReferencesFold';
import { SiteFold } from './Folds/SiteFold';
import { TaxFold } from './Folds/TaxFold';
import { TextsFold } from './Folds/TextsFold';
import { DraftMenu } from './DraftMenu';
import { useEditor, useEditorLayout } from './EditorContext';
import { EditorFooter } from './EditorFooter';
import { EditorScroll } from './EditorScroll';
import { Hints } from './Hints';
import { IssueButton } from './IssueButton';
import { LineList } from './Lines/LineList';
import { PreviewButton } from './PreviewButton';
import { ProblemList } from './ProblemList';
import { SaveStatus } from './SaveStatus';
import { Totals } from './Totals';

interface EditorLayoutProps {
	onReopen: () => void;
}

export function EditorLayout({ onReopen }: EditorLayoutProps) {
	const { t } = useTranslation('editor');
	const { type, kind } = useEditor();
	const { hasSide } = useEditorLayout();
	const isPlain = kind !== 'downPayment' && kind !== 'finalInvoice' && kind !== 'partInvoice';
	const actions = (
		<>
			{!hasSide && <PreviewButton isIcon />}
			<DraftMenu />
		</>
	);
	return (
		<Screen
			title={t(`types.${isPlain ? type : kind}`)}
			backTo='/sales'
			isScrolling={false}
			actions={actions}
			footer={!hasSide && <EditorFooter />}>
			<ConflictBanner onReopen={onReopen} />
			<View className='-mx-4 flex-1 flex-row'>
				<EditorScroll>
					{!hasSide && <ProblemList />}
					<View className='gap-1'>
						<CustomerSection />
						<DatesFold />
					</View>
					<LineList />
					{!hasSide && <Totals />}
					{!hasSide && <Hints />}
					<View className='gap-1'>
						<PaymentFold />
						<TaxFold />
						<TextsFold />
						<SiteFold />
						<ReferencesFold />
					</View>
				</EditorScroll>
				{hasSide && (
					<View className='w-80'>
						<ScrollView>
							<View className='gap-3 pb-6 pe-4 ps-1 pt-1'>
								<Totals />
								<ProblemList />
								<IssueButton />
								<PreviewButton />
								<SaveStatus />
								<Hints />
							</View>
						</ScrollView>
					</View>
				)}
			</View>
		</Screen>
	);
}
