import { Box, Link, MenuItem, TextField, Typography } from '@mui/material';
import {
  AUDIT_VERBS,
  type AuditEntry,
  type AuditThing,
  type AuditVerb,
  listAudit,
} from '@river-ferry/contract/office/audit';
import { formatPhone } from '@river-ferry/domain/phone';
import { History } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link as RouterLink } from 'react-router-dom';
import {
  Empty,
  Moment,
  Page,
  PagedTable,
  Panel,
  usePages,
  useSearchParam,
  useUser,
  useVoyageText,
} from '../../kit/index.ts';
import { useDetails } from './details.ts';
import { useTexts } from './texts.ts';

type PagesByThing = Partial<Record<AuditThing, string>>;

const THINGS = Object.keys(AUDIT_VERBS) as AuditThing[];
const OPERATOR_PAGES: PagesByThing = { line: 'lines', vessel: 'vessels', booking: 'bookings', sale: 'bookings' };
const ADMIN_PAGES: PagesByThing = { carrier: 'carriers', staff: 'carriers', captain: 'captains' };

function What({ action, subjectId, about }: AuditEntry): ReactNode {
  const t = useTexts();
  const { isAdmin, staff } = useUser();
  const isOperator = staff?.role === 'operator';
  const [thing, verb] = action.split('.') as [AuditThing, AuditVerb];
  const text = `${t(`thing_${thing}`)}: ${t(`verb_${verb}`)}`;
  const page = (isOperator && OPERATOR_PAGES[thing]) || (isAdmin && ADMIN_PAGES[thing]);
  const path = page ? `/${page}/${subjectId}` : isOperator && about.voyage && `/voyages/${about.voyage.id}`;
  return path && verb !== 'delete' ? (
    <Link component={RouterLink} to={path}>
      {text}
    </Link>
  ) : (
    text
  );
}

function Who({ actor, carrierName }: AuditEntry): ReactNode {
  const t = useTexts();
  const { isAdmin } = useUser();
  return (
    <>
      {actor ? (actor.name ?? formatPhone(actor.phone ?? '—')) : t('commandLine')}
      {isAdmin && (
        <Typography variant="body2" color="text.secondary" minWidth={140}>
          {carrierName}
        </Typography>
      )}
    </>
  );
}

export default function AuditPage(): ReactNode {
  const [t, detailsOf, voyageText] = [useTexts(), useDetails(), useVoyageText()];
  const [shown, setShown] = useSearchParam('about');
  const about = THINGS.find((thing) => thing === shown);
  const pages = usePages(listAudit, { query: { thing: about } });
  const details = (entry: AuditEntry): ReactNode => (
    <Box maxWidth={440} sx={{ overflowWrap: 'anywhere' }}>
      {entry.about.voyage && <div>{voyageText(entry.about.voyage)}</div>}
      {detailsOf(entry)}
    </Box>
  );

  return (
    <Page title={t('title')}>
      <Panel>
        <TextField
          select
          label={t('about')}
          value={about ?? ''}
          onChange={(event) => setShown(event.target.value)}
          slotProps={{ select: { displayEmpty: true } }}
          sx={{ maxWidth: 320 }}
        >
          <MenuItem value="">{t('all')}</MenuItem>
          {THINGS.map((thing) => (
            <MenuItem key={thing} value={thing}>
              {t(`thing_${thing}`)}
            </MenuItem>
          ))}
        </TextField>
        <PagedTable
          label={t('title')}
          pages={pages}
          rowKey={({ id }) => id}
          empty={<Empty icon={History} title={t('none')} />}
          columns={[
            { title: t('when'), cell: ({ at }) => <Moment at={at} /> },
            { title: t('who'), cell: (entry) => <Who {...entry} /> },
            { title: t('what'), cell: (entry) => <What {...entry} /> },
            { title: t('details'), cell: details },
          ]}
        />
      </Panel>
    </Page>
  );
}
