export { EditDocumentScreen as default } from '../../../../features/documents/document-screen.tsx';
