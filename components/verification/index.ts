export { CodeEntry } from './CodeEntry';
export { DestinationField } from './DestinationField';
export { METHOD_TEXTS } from './methods';
export { useDestinationForm } from './useDestinationForm';
export { VerifyDestinationSheet } from './VerifyDestinationSheet';
