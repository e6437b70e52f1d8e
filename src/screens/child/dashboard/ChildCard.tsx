import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Emoji } from '../../../components/Emoji';
import { Column, Row } from '../../../components/Layout';
import { radii, spacing } from '../../../theme';
import { useChildViewer } from '../childContext';

export function ChildCard({ style, ...props }: ViewProps): ReactElement {
  return <Card {...props} style={[styles.card, !useChildViewer().isOlder && styles.rounder, style]} />;
}

interface ChildCardTitleProps {
  title: string;
  detail?: string;
  emoji?: string;
  /** At the end of the row. */
  children?: ReactNode;
}

export function ChildCardTitle({ title, detail, emoji, children }: ChildCardTitleProps): ReactElement {
  const { isOlder } = useChildViewer();
  return (
    <Row>
      {emoji ? <Emoji symbol={emoji} size={isOlder ? 24 : 38} /> : null}
      <Column gap="none" isFlexible>
        <AppText role="heading" variant={isOlder ? 'section' : 'heading'}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant={isOlder ? 'subhead' : 'body'} color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm }, rounder: { borderRadius: radii.childCard } });
