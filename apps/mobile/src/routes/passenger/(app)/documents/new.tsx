export { NewDocumentScreen as default } from '../../../../features/documents/document-screen.tsx';
