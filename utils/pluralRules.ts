// Hermes has no Intl.PluralRules, which i18next needs for Polish, Russian or Arabic.
import 'intl-pluralrules';
