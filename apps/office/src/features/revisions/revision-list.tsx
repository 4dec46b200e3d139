import { Box, Link, Stack, Typography } from '@mui/material';
import {
  type Difference,
  type RevisedVoyage,
  type Revision,
  VOYAGE_FATES,
  type VoyageFate,
} from '@river-ferry/contract/office/revisions';
import { type ReactNode, useState } from 'react';
import { Badge, type Tone, VoyageName } from '../../kit/index.ts';
import { useTexts } from './texts.ts';
import { VoyageBrowser } from './voyage-browser.tsx';
import { useWording } from './wording.ts';

const PAGE_SIZE = 10;
const FARES_SHOWN = 3;
const TONES: Record<VoyageFate, Tone> = {
  new: 'success',
  changed: 'primary',
  removed: 'error',
  kept: 'warning',
  omitted: 'warning',
};

function Compared({ difference }: { difference: Difference }): ReactNode {
  const t = useTexts();
  const [isWhole, setIsWhole] = useState(false);
  const all = useWording().compare(difference);
  const shown = isWhole ? all : all.slice(0, FARES_SHOWN);
  return (
    <>
      {shown.map(({ what, was, now }) => (
        <Typography key={`${what} ${was} ${now}`} variant="body2">
          <Box component="span" color="text.secondary">{`${what}: `}</Box>
          {difference.keptFor ? (
            t('stays', { was, now })
          ) : (
            <>
              <Box component="del" display="inline-block" color="text.secondary">
                {was}
              </Box>{' '}
              <Box component="ins" display="inline-block" fontWeight={600} sx={{ textDecoration: 'none' }}>
                {`→ ${now}`}
              </Box>
            </>
          )}
        </Typography>
      ))}
      {shown.length < all.length && (
        <Link component="button" type="button" variant="body2" alignSelf="start" onClick={() => setIsWhole(true)}>
          {t('moreFares', { count: all.length - shown.length })}
        </Link>
      )}
    </>
  );
}

function Voyage({ voyage, differences }: { voyage: RevisedVoyage; differences: Difference[] }): ReactNode {
  const t = useTexts();
  const { listLosses } = useWording();
  const { fate, vesselName, reason, loses, isReplaced } = voyage;
  const own = voyage.differences.flatMap((position) => differences[position] ?? []);
  const reasons = new Set([reason, ...own.map(({ keptFor }) => keptFor)].flatMap((why) => why ?? []));
  const isLeftBehind =
    (reason === 'sold' || reason === 'on_crew_phone') && !own.some(({ keptFor }) => keptFor === reason);
  return (
    <Stack direction={{ md: 'row' }} columnGap={3} rowGap={0.75} sx={{ overflowWrap: 'anywhere' }}>
      <Stack flex={{ md: '0 0 300px' }} gap={0.5}>
        <span>
          <VoyageName voyage={voyage} />
        </span>
        <Stack direction="row" gap={1} alignItems="center" flexWrap="wrap" color="text.secondary">
          <Badge tone={TONES[fate]} label={t(fate)} />
          {vesselName}
        </Stack>
      </Stack>
      <Stack gap={0.5}>
        {[...reasons].map((why) => (
          <Typography key={why} variant="body2" color="warning.main" fontWeight={600}>
            {t(why)}
          </Typography>
        ))}
        {isLeftBehind && <Typography variant="body2">{t('leftBehind')}</Typography>}
        {own.map((difference) => (
          <Compared key={differences.indexOf(difference)} difference={difference} />
        ))}
        {loses &&
          listLosses(loses).map((loss) => (
            <Typography key={loss} variant="body2" color="error.main">
              {loss}
            </Typography>
          ))}
        {isReplaced && <Typography variant="body2">{t('replaced')}</Typography>}
      </Stack>
    </Stack>
  );
}

/** What saving a line or a file does to each voyage. */
export function RevisionList({ revision: { voyages, differences } }: { revision: Revision }): ReactNode {
  const t = useTexts();
  return (
    <VoyageBrowser<RevisedVoyage>
      label={t('title')}
      rows={voyages}
      pageSize={PAGE_SIZE}
      groups={[
        { label: t('attention'), has: ({ reason, loses }) => Boolean(reason ?? loses), isUrgent: true },
        ...VOYAGE_FATES.map((wanted) => ({ label: t(wanted), has: ({ fate }: RevisedVoyage) => fate === wanted })),
      ]}
      departureOf={({ departAt }) => departAt}
      namesOf={({ vesselName, from, to }) => [vesselName, from.name, from.nameEn, to.name, to.nameEn]}
      columns={[
        {
          title: t('voyage'),
          cell: (voyage) => <Voyage voyage={voyage} differences={differences} />,
        },
      ]}
    />
  );
}
