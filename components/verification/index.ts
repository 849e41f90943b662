export { CodeEntry } from './CodeEntry';
export { COUNTRY_LIST_TITLE, CountryList } from './CountryPicker';
export { DestinationField } from './DestinationField';
export { METHOD_TEXTS } from './methods';
export { useDestinationForm } from './useDestinationForm';
export { VerifyDestinationSheet } from './VerifyDestinationSheet';
