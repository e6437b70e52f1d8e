import type { ReactElement } from 'react';
import { Tile } from '../../components/Tile';
import { findMood, getMoodFace } from '../../domain/child/moods';
import { usePeople, useRecords } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useParentNavigation } from '../../navigation/useParentNavigation';

const NO_CHECKIN_TEXT = 'None yet';

export function TodayMoodsTile(): ReactElement {
  const navigation = useParentNavigation();
  const moods = useRecords('moods');
  const { today } = useFormatter();
  const checkins = usePeople().children.flatMap(({ id, name }) => {
    const checkin = findMood(moods, id, today);
    return checkin ? [{ name, face: getMoodFace(checkin.mood) }] : [];
  });
  return (
    <Tile
      icon="happy"
      tone="warning"
      title={checkins.map(({ name, face }) => `${name}\u00a0${face.emoji}`).join('  ') || NO_CHECKIN_TEXT}
      detail="Today’s moods"
      label={`Today’s moods: ${checkins.map(({ name, face }) => `${name} ${face.name}`).join(', ') || NO_CHECKIN_TEXT}`}
      onPress={() => navigation.navigate('MoodHistory')}
    />
  );
}
