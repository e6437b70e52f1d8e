import type { ReactElement } from 'react';
import { Tile } from '../../components/Tile';
import { findMood, getMoodFace } from '../../domain/child/moods';
import { usePeople, useRecords } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useParentNavigation } from '../../navigation/useParentNavigation';

const NO_CHECKIN_TEXT = 'None yet';
const MAX_NAMES_LENGTH = 20;

export function TodayMoodsTile(): ReactElement {
  const navigation = useParentNavigation();
  const moods = useRecords('moods');
  const { today } = useFormatter();
  const checkins = usePeople().children.flatMap(({ id, name, avatar }) => {
    const checkin = findMood(moods, id, today);
    return checkin ? [{ id, name, avatar, face: getMoodFace(checkin.mood) }] : [];
  });
  const hasRoomForNames = checkins.map(({ name }) => name).join('').length <= MAX_NAMES_LENGTH;
  const title = checkins
    .map(({ name, avatar, face }) => `${hasRoomForNames ? name : avatar}\u00a0${face.emoji}`)
    .join('  ');
  return (
    <Tile
      icon="happy"
      tone="warning"
      title={title || NO_CHECKIN_TEXT}
      detail="Today’s moods"
      label={`Today’s moods: ${checkins.map(({ name, face }) => `${name} ${face.name}`).join(', ') || NO_CHECKIN_TEXT}`}
      onPress={() => navigation.navigate('MoodHistory', { childId: checkins[0]?.id })}
    />
  );
}
