import { THEMES } from '@river-ferry/contract/accounts';
import type { ReactElement } from 'react';
import { Screen, Section, Segmented, themeSetting } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

export function ProfileScreen(): ReactElement {
  const t = useTexts();
  const theme = themeSetting.useValue();
  const options = THEMES.map((value) => ({ value, label: t(value) }));
  return (
    <Screen title={t('title')} back={false}>
      <Section title={t('theme')}>
        <Segmented label={t('theme')} options={options} value={theme} onChange={themeSetting.set} />
      </Section>
    </Screen>
  );
}
