import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CheckRow, type CheckRowProps } from '../../../components/CheckRow';
import { Emoji } from '../../../components/Emoji';
import { ProgressBar } from '../../../components/ProgressBar';
import { findPicture } from '../../../domain/child/pictures';
import { joinNames } from '../../../domain/text';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { playHaptic } from '../../../services/haptics';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { useChildViewer } from '../childContext';
import { ChildCard, ChildCardTitle } from './ChildCard';
import { ReadAloudButton } from './ReadAloudButton';

interface ChecklistCardProps {
  title: string;
  emoji: string;
  /** When the list is for, after the count. */
  whenText?: string;
  barColor?: string;
  finishedText: string;
  rows: (Pick<CheckRowProps, 'text' | 'isChecked' | 'onChange' | 'recordId'> & { key: string })[];
}

/** Springs in when the list becomes finished, but not when it opens that way. */
function Celebration({ isFinished, text }: { isFinished: boolean; text: string }): ReactElement | null {
  const styles = useStyles();
  const { isOlder } = useChildViewer();
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const wasFinished = useRef(isFinished);
  useEffect(() => {
    const hasJustFinished = isFinished && !wasFinished.current;
    wasFinished.current = isFinished;
    if (!hasJustFinished) return;
    playHaptic('success');
    if (isMotionReduced) return;
    scale.setValue(0.4);
    Animated.spring(scale, { toValue: 1, friction: 5, useNativeDriver: true }).start();
  }, [isFinished, isMotionReduced, scale]);

  if (!isFinished) return null;
  return (
    <Animated.View aria-live="polite" style={[styles.celebration, { transform: [{ scale }] }]}>
      {!isOlder && <Emoji symbol="🎉" size={28} />}
      <AppText variant={isOlder ? 'rowTitle' : 'childBody'} color="success">
        {text}
      </AppText>
    </Animated.View>
  );
}

export function ChecklistCard({
  title,
  emoji,
  whenText,
  barColor,
  finishedText,
  rows,
}: ChecklistCardProps): ReactElement {
  const { isOlder } = useChildViewer();
  const openTexts = rows.filter(({ isChecked }) => !isChecked).map(({ text }) => text);
  const doneCount = rows.length - openTexts.length;
  const isFinished = openTexts.length === 0;
  return (
    <ChildCard>
      <ChildCardTitle
        emoji={emoji}
        title={title}
        detail={[`${doneCount} of ${rows.length}`, whenText].filter(Boolean).join(' · ')}
      >
        <ReadAloudButton
          label={`Read ${title} aloud`}
          text={`${title}. ${isFinished ? finishedText : `Still to go: ${joinNames(openTexts)}.`}`}
        />
      </ChildCardTitle>
      <ProgressBar label={title} fraction={doneCount / rows.length} color={barColor} />
      <View>
        {rows.map(({ key, ...row }) => (
          <CheckRow
            key={key}
            {...row}
            size={isOlder ? 'regular' : 'large'}
            emoji={isOlder ? undefined : findPicture(row.text)}
          />
        ))}
      </View>
      <Celebration isFinished={isFinished} text={finishedText} />
    </ChildCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  celebration: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.tones.success.surface,
  },
}));
