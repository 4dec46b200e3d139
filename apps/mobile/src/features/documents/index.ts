export { DocumentFields, USUAL_DOCUMENT, useDocumentForm } from './document-form.tsx';
export { DOCUMENT_ICONS, useDocumentSummary } from './summary.ts';
