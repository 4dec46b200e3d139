import { POSITION_AGE_SHOWN_AFTER } from '@river-ferry/domain/captain';
import { SECOND } from '@river-ferry/domain/time';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { useNow } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { Banner, Button, Column, showFailure } from '../../ui/index.ts';
import { retryRequested, timeWithoutFix, useBoat } from './boat-state.ts';
import { useTexts } from './texts.ts';

/** Says why the boat's position isn't going out. It shows nothing while all is well. */
export function LocationBanner(): ReactElement | null {
  const t = useTexts();
  const format = useFormat();
  const { problem } = useBoat();
  const age = timeWithoutFix(useNow(5 * SECOND));
  if (problem === null) {
    if (age <= POSITION_AGE_SHOWN_AFTER) return null;
    return <Banner tone="warn" icon={LocateOff} title={t('fixLost', { wait: format.wait(age) })} />;
  }
  return (
    <Column gap="sm">
      <Banner
        tone="warn"
        icon={LocateOff}
        title={t(`location_${problem}`)}
        message={t(`location_${problem}_help`)}
        action={{ label: t('tryAgain'), onPress: () => retryRequested.emit() }}
      />
      {Platform.OS !== 'web' && (
        <Button label={t('openSettings')} variant="plain" onPress={() => Linking.openSettings().catch(showFailure)} />
      )}
    </Column>
  );
}
