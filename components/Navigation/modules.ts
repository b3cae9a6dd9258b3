import type { IconName } from '@/components/Icon';
import type { Role } from '@/domain/accounts/schemas';
import type { Texts } from '@/locales/types';

type Filled<Name> = Name extends `${infer Base}-outline` ? Base : never;

export interface Module {
	name: keyof Texts['common']['modules'];
	href: string;
	/** The filled icon; its outline twin is the resting state. */
	icon: Filled<IconName>;
	roles: Role[];
}

const OWNER: Role[] = ['owner'];
const OFFICE: Role[] = ['owner', 'office'];
const EVERYONE: Role[] = ['owner', 'office', 'field'];

const MODULES: Module[] = [
	{ name: 'home', href: '/', icon: 'home', roles: EVERYONE },
	{ name: 'sales', href: '/sales', icon: 'document-text', roles: OFFICE },
	{ name: 'receivables', href: '/receivables', icon: 'hourglass', roles: OFFICE },
	{ name: 'contracts', href: '/contracts', icon: 'repeat', roles: OFFICE },
	{ name: 'customers', href: '/customers', icon: 'people', roles: OFFICE },
	{ name: 'catalogue', href: '/catalogue', icon: 'pricetags', roles: OFFICE },
	{ name: 'capture', href: '/capture', icon: 'camera', roles: EVERYONE },
	{ name: 'documents', href: '/documents', icon: 'folder-open', roles: EVERYONE },
	{ name: 'expenses', href: '/expenses', icon: 'receipt', roles: OFFICE },
	{ name: 'bank', href: '/bank', icon: 'wallet', roles: OWNER },
	{ name: 'taxes', href: '/taxes', icon: 'calculator', roles: OWNER },
	{ name: 'schedule', href: '/schedule', icon: 'calendar', roles: EVERYONE },
	{ name: 'time', href: '/time', icon: 'time', roles: EVERYONE },
	{ name: 'employees', href: '/employees', icon: 'id-card', roles: OWNER },
	{ name: 'settings', href: '/settings', icon: 'settings', roles: EVERYONE },
];

const TABS: Record<Role, Module['name'][]> = {
	owner: ['home', 'sales', 'capture', 'bank', 'taxes'],
	office: ['home', 'sales', 'capture', 'schedule', 'time'],
	field: ['home', 'capture', 'schedule', 'time'],
};

export const modulesFor = (role: Role = 'field') =>
	MODULES.filter(({ roles }) => roles.includes(role));

export const tabsFor = (role: Role = 'field') =>
	MODULES.filter(({ name }) => TABS[role].includes(name));

export const isWithin = (pathname: string, { href }: Module) =>
	pathname === href || pathname.startsWith(`${href}/`);
