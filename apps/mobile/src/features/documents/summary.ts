import type { DocumentDetails } from '@river-ferry/contract/documents';
import type { DocumentType } from '@river-ferry/domain/documents';
import Baby from 'lucide-react-native/icons/baby';
import BookUser from 'lucide-react-native/icons/book-user';
import Globe from 'lucide-react-native/icons/globe';
import IdCard from 'lucide-react-native/icons/id-card';
import type { Glyph } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

export const DOCUMENT_ICONS: Record<DocumentType, Glyph> = {
  passport: BookUser,
  foreign_passport: Globe,
  birth_cert: Baby,
  other: IdCard,
};

/** "Passport ••3456": enough to tell documents apart in a list that strangers on a pier can see. */
export function useDocumentSummary(): (document: Pick<DocumentDetails, 'type' | 'number'>) => string {
  const t = useTexts();
  return ({ type, number }) => `${t(type)} ••${number.replace(/\s/g, '').slice(-4)}`;
}
