// Hermes has no Intl.PluralRules to rely on.
import 'intl-pluralrules';
