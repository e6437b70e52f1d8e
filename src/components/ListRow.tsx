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
  /** Replaces the chevron of a pressable row. */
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
  const content = (
    <>
      {leading}
      <Column gap="none" isFlexible>
        <AppText variant="rowTitle">{title}</AppText>
        {detail ? (
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
        {recordId ? <SyncBadge recordId={recordId} /> : null}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} />)}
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
});
