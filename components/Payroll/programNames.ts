/** Product names, the same in every language. */
export const PROGRAM_NAMES = { lodas: 'LODAS', lohnUndGehalt: 'Lohn und Gehalt' };
