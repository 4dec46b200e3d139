export { ContactFields, useContactForm } from './contact-form.tsx';
