import { Box, Link, MenuItem, TextField, Typography } from '@mui/material';
import { type AuditEntry, listAudit } from '@river-ferry/contract/office/audit';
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
  useFormat,
  usePages,
  useSearchParam,
  useUser,
} from '../../kit/index.ts';
import { THINGS, VERBS } from './actions.ts';
import { useTexts } from './texts.ts';

const WORDED_FACTS = ['name', 'vessel', 'date', 'reason', 'note'];
const MONEY_FACTS = ['amount', 'total', 'refund'];
const OPERATOR_PAGES: Record<string, string> = {
  voyage: 'voyages',
  line: 'lines',
  vessel: 'vessels',
  booking: 'bookings',
  sale: 'bookings',
};
const ADMIN_PAGES: Record<string, string> = { carrier: 'carriers', staff: 'carriers', captain: 'captains' };

function Details({ facts }: Pick<AuditEntry, 'facts'>): ReactNode {
  const [t, format] = [useTexts(), useFormat()];
  const amounts = MONEY_FACTS.map((name) => facts[name]).filter((value) => typeof value === 'number');
  const words = WORDED_FACTS.map((name) => facts[name]).filter((value) => value && typeof value === 'string');
  return (
    <Box maxWidth={420} sx={{ overflowWrap: 'anywhere' }}>
      {[...amounts.map(format.money), ...words].join(' · ')}
      {Object.keys(facts).length > amounts.length + words.length && (
        <Typography component="details" variant="body2" color="text.secondary">
          <Box component="summary" py={0.5} whiteSpace="nowrap">
            {t('whole')}
          </Box>
          <code>{JSON.stringify(facts, null, 1)}</code>
        </Typography>
      )}
    </Box>
  );
}

export default function AuditPage(): ReactNode {
  const t = useTexts();
  const { isAdmin, staff } = useUser();
  const [shown, setShown] = useSearchParam('about');
  const about = THINGS.find((thing) => thing === shown);
  const pages = usePages(listAudit, { query: { thing: about } });

  function what({ action, subjectId }: AuditEntry): ReactNode {
    const [first = '', second] = action.split('.');
    const [thing, verb] = [THINGS.find((each) => each === first), VERBS.find((each) => each === second)];
    const text = thing && verb ? `${t(`thing_${thing}`)}: ${t(`verb_${verb}`)}` : action;
    const page = (staff?.role === 'operator' && OPERATOR_PAGES[first]) || (isAdmin && ADMIN_PAGES[first]);
    return page && subjectId && verb !== 'delete' ? (
      <Link component={RouterLink} to={`/${page}/${subjectId}`}>
        {text}
      </Link>
    ) : (
      text
    );
  }
  const who = ({ actor, carrierName }: AuditEntry): ReactNode => (
    <>
      {actor.name ?? formatPhone(actor.phone ?? '—')}
      {isAdmin && (
        <Typography variant="body2" color="text.secondary">
          {carrierName}
        </Typography>
      )}
    </>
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
            { title: t('who'), cell: who },
            { title: t('what'), cell: what },
            { title: t('details'), cell: ({ facts }) => <Details facts={facts} /> },
          ]}
        />
      </Panel>
    </Page>
  );
}
