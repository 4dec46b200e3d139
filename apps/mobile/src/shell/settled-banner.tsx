import type { LostCommand } from '@river-ferry/contract/command-sender';
import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAccount, useLostCommands } from '../data/index.ts';
import { useErrorText } from '../i18n/index.ts';
import { Banner, showFailure } from '../ui/index.ts';
import { useTexts } from './texts.ts';

/** The oldest command whose outcome came late, unless the open screen tells of it by itself. */
export function useSettledCommand(): LostCommand | undefined {
  const path = usePathname();
  return useLostCommands().find(({ settlement, reminder }) =>
    settlement?.outcome === 'done' ? reminder.done && reminder.toldAt !== path : settlement,
  );
}

export function SettledBanner({ command, style }: { command: LostCommand; style: StyleProp<ViewStyle> }): ReactElement {
  const t = useTexts();
  const errorText = useErrorText();
  const { commands } = useAccount();
  const { clientId, settlement, reminder } = command;
  const { toldAt } = reminder;
  const shared = { title: reminder.what, style, onDismiss: () => commands.acknowledge(clientId).catch(showFailure) };
  if (settlement?.outcome === 'refused') return <Banner {...shared} tone="bad" message={errorText(settlement.error)} />;
  const action = toldAt ? { label: t('show'), onPress: () => router.navigate(toldAt) } : undefined;
  return <Banner {...shared} tone="good" message={reminder.done} action={action} />;
}
