import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Layout';
import { SyncBadge } from './SyncBadge';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. It moves below the text when it would take half of the row. */
  trailing?: ReactNode;
  /** Shows "Waiting to sync" while this record has a queued edit. */
  recordId?: string;
  /** Replaces "title, detail" for screen readers. */
  label?: string;
  onPress?(): void;
}

/** A row for a `RowGroup`: picture, title, detail and a trailing element. */
export function ListRow({
  title,
  detail,
  leading,
  trailing,
  recordId,
  label,
  onPress,
}: ListRowProps): ReactElement {
  const text = (
    <Column gap="none" style={styles.text}>
      <AppText variant="rowTitle">{title}</AppText>
      {detail ? (
        <AppText variant="detail" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
      {recordId ? <SyncBadge recordId={recordId} /> : null}
    </Column>
  );
  const content = (
    <>
      {leading}
      {trailing ? (
        <View style={styles.body}>
          {text}
          {trailing}
        </View>
      ) : (
        text
      )}
      {onPress && trailing === undefined && <Icon name="chevron-forward" size={18} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={label ?? [title, detail].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '50%', minWidth: 0 },
});
