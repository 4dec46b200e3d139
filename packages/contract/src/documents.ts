import { DOCUMENT_TYPES, normalizeDocumentNumber, numberProblem } from '@river-ferry/domain/documents';
import { z } from 'zod';
import { ById, Day, Done, Id, line, listOf, personName, Time, Version } from './fields.ts';
import { refusals } from './refusal.ts';
import { action, route } from './route.ts';

export const MAX_DOCUMENTS = 100;
export const SEXES = ['male', 'female'] as const;

const NUMBER_SHAPES = {
  passport: 'A passport number has 10 digits, or 9 for an international one',
  looks_foreign: 'This is not a Russian passport. For another country\'s, use the type "foreign_passport"',
  foreign_passport: 'A foreign passport number has 5 to 20 Latin letters and digits',
  birth_cert: 'A birth certificate number looks like IV-АБ 123456',
  other: 'Give the document number',
};

export const TravellerName = personName(150);

const fields = {
  type: z.enum(DOCUMENT_TYPES),
  number: line(40),
  fullName: line(150),
  birthDate: Day,
  sex: z.enum(SEXES).nullish(),
  citizenship: line(60).nullish(),
};

type TypedNumber = Pick<z.infer<z.ZodObject<typeof fields>>, 'type' | 'number'>;

function withPrintedNumber<T extends TypedNumber>(document: T, context: z.RefinementCtx): T {
  const number = normalizeDocumentNumber(document.type, document.number);
  const problem = numberProblem(document.type, document.number);
  if (problem) context.addIssue({ code: 'custom', path: ['number'], message: NUMBER_SHAPES[problem] });
  return { ...document, number: number ?? document.number };
}

const typedFields = { ...fields, fullName: TravellerName };

export const DocumentDetails = z.object(typedFields).transform(withPrintedNumber);
export type DocumentDetails = z.infer<typeof DocumentDetails>;

/** A carrier learns sex and citizenship only if it asks for them. */
export function toldToCarrier(
  { sex, citizenship, ...rest }: DocumentDetails,
  carrier: { needsSexAndCitizenship: boolean },
): DocumentDetails {
  return carrier.needsSexAndCitizenship ? { ...rest, sex, citizenship } : rest;
}

/** From a sale that has already been made, and which no name can undo. */
export const RecordedDocument = z.object(fields).transform(withPrintedNumber);

export const SavedDocument = z.object({ id: Id, ...fields, createdAt: Time, version: Version });
export type SavedDocument = z.infer<typeof SavedDocument>;

export const documentRefusals = refusals({
  too_many_documents: { status: 409, message: `An account keeps at most ${MAX_DOCUMENTS} documents.` },
  born_in_future: { status: 422, message: 'The birth date is in the future.' },
});

export const listDocuments = route({
  method: 'GET',
  path: '/api/documents',
  access: 'user',
  summary: 'The saved documents',
  reply: listOf(SavedDocument),
});

const DocumentField = z.object(fields).keyof();
type DocumentField = z.infer<typeof DocumentField>;
type Fields = z.infer<z.ZodObject<typeof fields>>;

/** A number means something only with its type, so they count as edited together. */
export function editedFields(before: Fields, after: Fields): DocumentField[] {
  const edited = DocumentField.options.filter((field) => (before[field] ?? null) !== (after[field] ?? null));
  return edited.includes('type') || edited.includes('number')
    ? [...new Set([...edited, 'type', 'number'] as const)]
    : edited;
}

/** Lays an edit over the document as it stands, which another device may have changed since the form was opened. */
export function withEdit(saved: Fields | undefined, edit: Fields & { edited?: DocumentField[] }): Fields {
  const sourceOf = (field: DocumentField): Fields => (saved && edit.edited?.includes(field) === false ? saved : edit);
  return Object.fromEntries(DocumentField.options.map((field) => [field, sourceOf(field)[field]])) as Fields;
}

export const saveDocument = action({
  name: 'document.save',
  payload: z
    .object({
      id: Id,
      ...typedFields,
      edited: z.array(DocumentField).max(20).optional().describe('With it, a saved document keeps its other fields'),
    })
    .transform(withPrintedNumber),
  result: ById,
});

export const deleteDocument = action({ name: 'document.delete', payload: ById, result: Done });
