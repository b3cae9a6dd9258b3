/** Each list that takes an import is one of the app's modules. */
export const MODULES = { customers: 'customers', items: 'catalogue' } as const;
