import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Emoji } from '../../../components/Emoji';
import { Column, Row } from '../../../components/Layout';
import type { ChildEvent } from '../../../domain/child/childEvents';
import { findPicture } from '../../../domain/child/pictures';
import { spacing } from '../../../theme';
import { useChildViewer } from '../childContext';
import { ChildCard, ChildCardTitle } from './ChildCard';
import { ReadAloudButton } from './ReadAloudButton';

export const describeEvents = (events: ChildEvent[]): string =>
  events.map(({ event, whenText }) => `${whenText}: ${event.title}.`).join(' ');

export function EventsCard({ title, events }: { title: string; events: ChildEvent[] }): ReactElement | null {
  const { isOlder } = useChildViewer();
  if (events.length === 0) return null;
  return (
    <ChildCard>
      <ChildCardTitle title={title}>
        <ReadAloudButton label={`Read ${title} aloud`} text={describeEvents(events)} />
      </ChildCardTitle>
      {events.map(({ event, whenText }) => (
        <Row key={event.id} accessible style={styles.event}>
          <Emoji symbol={findPicture(event.title) ?? '⭐'} size={isOlder ? 24 : 38} />
          <Column gap="none" isFlexible>
            <AppText variant={isOlder ? 'rowTitle' : 'childBody'}>{event.title}</AppText>
            <AppText variant={isOlder ? 'subhead' : 'body'} color="textSecondary">
              {isOlder && event.location ? `${whenText} · ${event.location}` : whenText}
            </AppText>
          </Column>
        </Row>
      ))}
    </ChildCard>
  );
}

const styles = StyleSheet.create({ event: { paddingVertical: spacing.xs } });
