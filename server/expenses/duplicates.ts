import { and, eq, isNull, ne, or, type SQL } from 'drizzle-orm';

import { documents } from '@/db/tables/documents';
import type { Document } from '@/server/documents/documents';
import { type Scope, visible } from '@/server/records/scope';

import { supplierNamed } from './suppliers';

type Purchase = Pick<Document, 'id' | 'supplier' | 'number' | 'docDate' | 'gross' | 'fingerprint'>;

function likenesses(scope: Scope, { supplier, number, docDate, gross, fingerprint }: Purchase) {
	const known = supplier ? supplierNamed(scope, supplier) : undefined;
	const fromSupplier = known && eq(documents.supplierId, known.id);
	const sameFigures =
		docDate && gross !== null && and(eq(documents.gross, gross), eq(documents.docDate, docDate));
	const sameNumber = number ? eq(documents.number, number) : undefined;
	const all: (SQL | undefined | null | false | '')[] = [
		fingerprint && eq(documents.fingerprint, fingerprint),
		fromSupplier && sameNumber && and(fromSupplier, sameNumber),
		// The name may be spelt another way this time.
		sameFigures && sameNumber && and(sameFigures, sameNumber),
		fromSupplier &&
			sameFigures &&
			and(sameFigures, fromSupplier, sameNumber && or(isNull(documents.number), sameNumber)),
	];
	return all.filter((likeness) => !!likeness);
}

/** A booked expense with the same file, the same number, or the same supplier, day and total. */
export function findDuplicate(scope: Scope, purchase: Purchase): Document | undefined {
	for (const likeness of likenesses(scope, purchase)) {
		const found = scope.db
			.select()
			.from(documents)
			.where(visible(scope, documents, likeness, ne(documents.id, purchase.id)))
			.all()
			.find(({ status }) => status === 'booked');
		if (found) return found;
	}
	return undefined;
}
