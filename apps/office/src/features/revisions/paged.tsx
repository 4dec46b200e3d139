import { Pagination } from '@mui/material';
import { type ReactNode, useState } from 'react';

interface PagedProps<Row> {
  rows: readonly Row[];
  size: number;
  children(page: Row[]): ReactNode;
}

/** Draws one page of a list that is all in memory, so tens of thousands of rows cost no more than a few. */
export function Paged<Row>({ rows, size, children }: PagedProps<Row>): ReactNode {
  const [chosen, choose] = useState(1);
  const pages = Math.ceil(rows.length / size);
  const page = Math.max(1, Math.min(chosen, pages));
  return (
    <>
      {children(rows.slice((page - 1) * size, page * size))}
      {pages > 1 && (
        <Pagination
          count={pages}
          page={page}
          onChange={(_, next) => choose(next)}
          siblingCount={0}
          sx={{ alignSelf: 'center' }}
        />
      )}
    </>
  );
}
