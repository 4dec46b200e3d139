import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOutbox } from '../../data/index.ts';
import { useErrorText, useFormat } from '../../i18n/index.ts';
import { Button, Column, Icon, makeStyles, Row, radius, space, Text } from '../../ui/index.ts';
import { useTexts } from './texts.ts';
import type { Line } from './use-lines.ts';

function Refusal({ line }: { line: Line }): ReactElement {
  const t = useTexts();
  const errorText = useErrorText();
  const { dismiss } = useOutbox();
  return (
    <Row justify="flex-end">
      <Text variant="small" color="bad" align="right">
        {t('notSent', { reason: errorText(line.error) })}
      </Text>
      <Button label={t('remove')} variant="plain" compact onPress={() => void dismiss(line.clientId)} />
    </Row>
  );
}

export function Bubble({ line, otherName }: { line: Line; otherName: string }): ReactElement {
  const t = useTexts();
  const styles = useStyles();
  const format = useFormat();
  const { state } = line;
  const isOwn = state !== 'incoming';
  const isSolid = state === 'sent' || state === 'sending';
  const note = isSolid ? 'onAction' : 'quiet';
  return (
    <Column role="article" aria-label={isOwn ? t('you') : otherName} gap="none" style={styles.line}>
      <View style={[styles.bubble, isOwn ? styles.own : styles.other, state === 'refused' && styles.refused]}>
        <Text color={isSolid ? 'onAction' : 'text'} selectable>
          {line.text}
        </Text>
        <Row gap="xs" justify="flex-end">
          <Text variant="caption" color={note} tabular style={styles.note}>
            {state === 'sending' ? t('sending') : format.time(line.at)}
          </Text>
          {state === 'sending' && <Icon icon={Clock} color={note} size={12} />}
          {state === 'sent' && (
            <View role="img" aria-label={t('sent')}>
              <Icon icon={Check} color={note} size={14} />
            </View>
          )}
        </Row>
      </View>
      {state === 'refused' && <Refusal line={line} />}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { paddingHorizontal: space.lg, paddingVertical: 3 },
  bubble: { maxWidth: '84%', paddingHorizontal: space.md, paddingVertical: 6, borderRadius: radius.card },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 4, backgroundColor: colors.action },
  other: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 4,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.line}`,
  },
  refused: { backgroundColor: colors.badSoft },
  note: { fontWeight: '400' },
}));
