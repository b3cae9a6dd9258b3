import type { Day } from '@/domain/days';
import { typeset } from '@/templates/typeset';

/** The first choice is the default. A question without choices gets a line to write on. */
const QUESTIONS: [question: string, choices: string[]][] = [
	['Beraternummer', []],
	['Mandantennummer', []],
	['Kontenrahmen', ['SKR03', 'SKR04']],
	['Sachkontenlänge', ['4', '5', '6', '7', '8']],
	['Wirtschaftsjahr', ['Kalenderjahr', 'beginnt am 1. ________________']],
	['Buchungsweise', ['mit Debitoren und Kreditoren', 'nur Zahlungen (Ist)']],
	['Zahlungen über die Bank', ['mitliefern', 'die Kanzlei holt die Auszüge selbst']],
	['Leistungsdatum, Steuerperiode', ['füllen, wenn abweichend', 'leer lassen']],
	['Festschreibung', ['nicht festschreiben', 'festschreiben']],
	['Belege in Unternehmen online', ['ablegen', 'in den Posteingang', 'keine Belege']],
	['Sachverhalt L+L bei § 13b', ['Bau 4, EU 7, Drittland 1', 'andere: ______________']],
	['E-Mail für die Übergabe', []],
];

export const renderQuestionSheet = (business: string, today: Day): Promise<Uint8Array> =>
	typeset('datev/questions.typ', { business, today, questions: QUESTIONS });
