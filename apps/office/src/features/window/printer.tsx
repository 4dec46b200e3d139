import { GlobalStyles, Portal } from '@mui/material';
import { createContext, type ReactNode, useCallback, useContext, useEffect, useState } from 'react';
import { useStored } from './stored.ts';

export const PAPERS = ['roll', 'a4'] as const;
type Paper = (typeof PAPERS)[number];

/** An 80 mm printer prints 72 mm of its roll, and cuts after each page. */
const PAGES = {
  roll: { '@page': { size: '80mm 160mm', margin: '4mm' }, '.slip:not(:last-child)': { breakAfter: 'page' } },
  a4: {
    '@page': { size: 'A4', margin: '12mm' },
    '.slip': { flexDirection: 'row', gap: '8mm', padding: '6mm', marginBottom: '5mm', border: '0.3mm dashed' },
  },
} as const;

export function usePaper(): [Paper, (paper: string) => void] {
  const [stored, store] = useStored('paper');
  return [PAPERS.find((paper) => paper === stored) ?? 'a4', store];
}

const PrintContext = createContext<(slips: ReactNode) => void>(() => undefined);

/** Prints elements of the class `slip`, and nothing else of the page. */
export function usePrint(): (slips: ReactNode) => void {
  return useContext(PrintContext);
}

export function Printer({ paper, children }: { paper: Paper; children: ReactNode }): ReactNode {
  const [job, setJob] = useState<{ slips: ReactNode }>();
  const print = useCallback((slips: ReactNode) => setJob({ slips }), []);
  useEffect(() => {
    if (!job) return;
    // Printing stops the page, so what the cashier must read is drawn first.
    const timer = setTimeout(() => window.print(), 50);
    return () => clearTimeout(timer);
  }, [job]);

  const { '@page': page, ...slips } = PAGES[paper];
  const onPaper = {
    'html, body': { overflow: 'visible !important', padding: '0 !important' },
    'body > :not(#printout)': { display: 'none !important' },
    '#printout': { display: 'block', color: '#000', background: '#fff', font: '9.5pt/1.3 system-ui, sans-serif' },
    '.slip': { display: 'flex', flexDirection: 'column', gap: '2mm', breakInside: 'avoid', overflowWrap: 'anywhere' },
  };
  return (
    <PrintContext value={print}>
      {children}
      <GlobalStyles styles={{ '#printout': { display: 'none' } }} />
      {job && <GlobalStyles styles={[{ '@page': page, '@media print': onPaper }, { '@media print': slips }]} />}
      <Portal>
        <div id="printout">{job?.slips}</div>
      </Portal>
    </PrintContext>
  );
}
