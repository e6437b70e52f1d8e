import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { SyncBadge } from '../../components/SyncBadge';
import type { RoutineCard, RoutineProgress } from '../../domain/child/routines';
import type { Formatter } from '../../domain/formatter';
import { capitalize } from '../../domain/text';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useParentNavigation } from '../../navigation/useParentNavigation';

function formatDays(days: number[], formatter: Formatter): string {
  if (days.length === 7) return 'Every day';
  const weekdays = formatter.listWeekdays().filter((weekday) => days.includes(weekday));
  return weekdays.map((weekday) => formatter.formatWeekday(weekday, 'weekdayShort')).join(', ');
}

interface RoutineSummaryProps {
  card: RoutineCard;
  /** Undefined on a day when the card is not shown to the child. */
  progress: RoutineProgress | undefined;
}

export function RoutineSummary({ card, progress }: RoutineSummaryProps): ReactElement {
  const navigation = useParentNavigation();
  const { id, childId, title, emoji, timeOfDay, days, steps } = card;
  return (
    <Card>
      <Row>
        <IconTile emoji={emoji} tone="warning" />
        <Column gap="none" isFlexible>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {capitalize(timeOfDay)} · {formatDays(days, useFormatter())}
          </AppText>
          <SyncBadge recordId={id} />
        </Column>
        <IconButton
          icon="create-outline"
          variant="tinted"
          label={`Edit ${title}`}
          onPress={() => navigation.navigate('RoutineEditor', { childId, cardId: id })}
        />
      </Row>
      <Column gap="sm">
        {steps.map(({ id: stepId, text }, index) => {
          const isDone = progress?.steps[index]?.isDone;
          return (
            <Row key={stepId} gap="sm">
              <Icon
                name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
                color={isDone ? 'success' : undefined}
              />
              <AppText accessibilityLabel={isDone ? `${text}, done` : undefined}>{text}</AppText>
            </Row>
          );
        })}
      </Column>
      {progress && <ProgressBar label={`${title} today`} fraction={progress.doneCount / steps.length} />}
      <AppText variant="detailStrong" color="textSecondary">
        {progress ? `${progress.doneCount} of ${steps.length} done today` : 'Not today'}
      </AppText>
    </Card>
  );
}
