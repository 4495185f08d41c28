// The fields of a loan part, which the Loan Editor and Check your figures share. Not for the first screen.
export { changeOf, statementFor } from './change';
export { isFromBank, newDraft, type PartDraft, storedDraft, textOf } from './draft';
export { PartFields } from './PartFields';
export { SECTION_OF, type Section } from './sections';
export { usePartTexts } from './texts';
export { type PartsControl, type PartsForm, usePartsForm } from './use-parts-form';
