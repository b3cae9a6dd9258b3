import type en from './en';

/** One language's texts, by namespace. English is the reference for the keys. */
export type Texts = typeof en;
export type Namespace = keyof Texts;

/** Any namespace may word findings under `errors`; a code without a text does not compile. */
export type FindingCode = {
	[Name in Namespace]: Texts[Name] extends { errors: infer Errors } ? keyof Errors : never;
}[Namespace];
