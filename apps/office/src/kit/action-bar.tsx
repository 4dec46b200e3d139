import { GlobalStyles, Paper } from '@mui/material';
import type { ReactNode } from 'react';

/** So that a field which takes the focus is not scrolled to behind the bar. */
const roomForBar = <GlobalStyles styles={{ html: { scrollPaddingBottom: 104 } }} />;

/** Holds a long page's main action, and keeps it in sight while there is something to save. */
export function ActionBar({ isPinned, children }: { isPinned: boolean; children: ReactNode }): ReactNode {
  const pinned = { position: 'sticky', bottom: 12, zIndex: 3, boxShadow: 3 };
  return (
    <Paper
      variant="outlined"
      sx={{ display: 'flex', flexDirection: 'column', gap: 1.5, p: 1.5, ...(isPinned && pinned) }}
    >
      {roomForBar}
      {children}
    </Paper>
  );
}
