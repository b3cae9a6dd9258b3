/** A return's figures without its empty fields, so that a test can name all the others. */
export const filled = (figures) =>
	Object.fromEntries(Object.entries(figures).filter(([, value]) => Number(value) !== 0));
