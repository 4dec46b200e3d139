import type { ReactNode } from 'react';
import { Page } from '../../kit/index.ts';
import { AttentionList } from './attention-list.tsx';
import { useTexts } from './texts.ts';

export default function AttentionPage(): ReactNode {
  return (
    <Page title={useTexts()('attention')}>
      <AttentionList />
    </Page>
  );
}
