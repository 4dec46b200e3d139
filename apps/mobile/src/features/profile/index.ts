export { ContactFields, useContactForm } from './contact-form.tsx';
export { EmailField } from './email-field.tsx';
