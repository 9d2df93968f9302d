import "intl-pluralrules";
