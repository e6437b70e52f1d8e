import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Emoji } from '../../../components/Emoji';
import { Row } from '../../../components/Layout';
import { SyncBadge } from '../../../components/SyncBadge';
import { Touchable } from '../../../components/Touchable';
import { describeMoodReaders } from '../../../domain/child/childText';
import {
  findMood,
  getMoodFace,
  getMoodReply,
  moodFaces,
  type MoodCheckin,
  type MoodFace,
} from '../../../domain/child/moods';
import { getErrorText } from '../../../domain/wording/errorText';
import { usePeople, useRecords } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { createThemedStyles, radii, spacing, touchTarget } from '../../../theme';
import { useChildViewer } from '../childContext';
import { ChildCard, ChildCardTitle } from './ChildCard';
import { MoodSheet } from './MoodSheet';
import { ReadAloudButton } from './ReadAloudButton';

const QUESTION = 'How do you feel today?';

function MoodPrompt({ onChoose }: { onChoose(face: MoodFace): void }): ReactElement {
  const styles = useStyles();
  const { isOlder } = useChildViewer();
  const readersText = describeMoodReaders(usePeople());
  return (
    <>
      <ChildCardTitle title={QUESTION} detail={readersText}>
        <ReadAloudButton label="Read the question aloud" text={`${QUESTION} Tap a face. ${readersText}`} />
      </ChildCardTitle>
      <Row gap="none" style={styles.faces}>
        {moodFaces.map((face) => (
          <Touchable key={face.mood} label={face.name} onPress={() => onChoose(face)} style={styles.target}>
            <View style={[styles.face, isOlder && styles.calmFace]}>
              <Emoji symbol={face.emoji} size={isOlder ? 28 : 38} />
            </View>
          </Touchable>
        ))}
      </Row>
    </>
  );
}

function MoodReply({ checkin }: { checkin: MoodCheckin }): ReactElement {
  const { isOlder } = useChildViewer();
  const { emoji, name } = getMoodFace(checkin.mood);
  const replyText = getMoodReply(checkin.mood);
  const doneText = getErrorText('already_checked_in');
  return (
    <>
      <ChildCardTitle emoji={emoji} title={name} detail={doneText}>
        <ReadAloudButton label="Read the answer aloud" text={`${replyText} ${doneText}`} />
      </ChildCardTitle>
      <AppText aria-live="polite" variant={isOlder ? 'body' : 'childBody'}>
        {replyText}
      </AppText>
      <SyncBadge recordId={checkin.id} />
    </>
  );
}

export function MoodCard(): ReactElement {
  const checkin = findMood(useRecords('moods'), useChildViewer().child.id, useFormatter().today);
  const [face, setFace] = useState<MoodFace>();
  return (
    <ChildCard>
      {checkin ? <MoodReply checkin={checkin} /> : <MoodPrompt onChoose={setFace} />}
      <MoodSheet face={face} onClose={() => setFace(undefined)} />
    </ChildCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // On a narrow phone the row reaches into the card's padding, so that each face keeps a child's touch target.
  faces: {
    alignSelf: 'center',
    width: '100%',
    minWidth: moodFaces.length * touchTarget.child,
    marginTop: spacing.xs,
  },
  target: { flex: 1, paddingHorizontal: 3 },
  face: {
    minHeight: touchTarget.child + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.isDark ? colors.selected : colors.tones.warning.surface,
  },
  calmFace: { minHeight: touchTarget.child, borderRadius: radii.control, backgroundColor: colors.selected },
}));
