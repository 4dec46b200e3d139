import { Link, Table as MuiTable, TableBody, TableCell, TableContainer, TableHead, TableRow } from '@mui/material';
import type { MouseEvent, ReactNode } from 'react';
import { Link as RouterLink, useNavigate } from 'react-router-dom';
import type { Pages } from './data.ts';
import { LoadedPages } from './states.tsx';

export interface Column<Row> {
  /** Unique in its table. */
  title: string;
  cell(row: Row): ReactNode;
  align?: 'right';
}

interface TableProps<Row> {
  /** For screen readers and tests. */
  label: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  rowKey(row: Row): string | number;
  /** Where a row leads. Its first cell becomes the link. */
  href?(row: Row): string;
  empty?: ReactNode;
}

export function Table<Row>({ label, columns, rows, rowKey, href, empty }: TableProps<Row>): ReactNode {
  const navigate = useNavigate();
  if (rows.length === 0 && empty) return empty;

  function open(event: MouseEvent, row: Row): void {
    const { target, currentTarget } = event;
    const isPlainCell = currentTarget.contains(target as Node) && !(target as Element).closest('a, button, input');
    if (href && isPlainCell) navigate(href(row));
  }

  return (
    <TableContainer tabIndex={0}>
      <MuiTable aria-label={label}>
        <TableHead>
          <TableRow>
            {columns.map(({ title, align }) => (
              <TableCell key={title} align={align}>
                {title}
              </TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.map((row) => (
            <TableRow
              key={rowKey(row)}
              hover={!!href}
              onClick={(event) => open(event, row)}
              sx={href && { cursor: 'pointer' }}
            >
              {columns.map(({ title, align, cell }, index) => (
                <TableCell key={title} align={align}>
                  {href && index === 0 ? (
                    <Link component={RouterLink} to={href(row)} underline="hover" fontWeight={600}>
                      {cell(row)}
                    </Link>
                  ) : (
                    cell(row)
                  )}
                </TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </MuiTable>
    </TableContainer>
  );
}

/** A table over `usePages`, with its loading and failed states. */
export function PagedTable<Row>({ pages, ...table }: Omit<TableProps<Row>, 'rows'> & { pages: Pages<Row> }): ReactNode {
  return <LoadedPages pages={pages}>{(rows) => <Table {...table} rows={rows} />}</LoadedPages>;
}
