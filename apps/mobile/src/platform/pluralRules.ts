// Hermes has no Intl.PluralRules, which plural messages need.
import 'intl-pluralrules';
