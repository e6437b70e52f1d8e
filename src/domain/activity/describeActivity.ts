import type { Schemas } from '../../api/types';
import { groupBy } from '../collections';
import { describeSubject, type ActivityContext } from './activitySubjects';

export type ActivityEntry = Schemas['ActivityEntry'];

export interface ActivityValue {
  label: string;
  text: string;
  /** Set when the entry changed this value. */
  previousText?: string;
}

const EDIT_ACTIONS = ['updated', 'revised', 'ended'];
// A subject's name already holds these, so they show only when they change.
const NAME_LABELS = ['Title', 'Name', 'Description'];

/** Keyed by `recordType.action`, or by the action alone. `%` stands for the subject. */
const phrases: Record<string, string> = {
  created: 'added %',
  'patterns.created': 'proposed %',
  'overrides.created': 'proposed %',
  'holidayRules.created': 'proposed %',
  'settlements.created': 'recorded %',
  proposed: 'proposed %',
  accepted: 'accepted %',
  declined: 'declined %',
  withdrawn: 'withdrew %',
  disputed: 'disputed %',
  revised: 'revised %',
  deleted: 'deleted %',
  archived: 'deleted %',
  restored: 'restored %',
  ended: 'ended % early',
  reopened: 'marked % as not received',
  voided: 'undid a join, which reset %',
};

function listValues(
  { recordType, action, previous, current }: ActivityEntry,
  context: ActivityContext,
): ActivityValue[] {
  const [before, after] = [previous, current].map(
    (record) => record && describeSubject(recordType, record, context).values,
  );
  if (before && after && EDIT_ACTIONS.includes(action)) {
    const changes = Object.entries(after)
      .filter(([label, text]) => text !== before[label])
      .map(([label, text]): ActivityValue => ({
        label,
        text: text || 'None',
        previousText: before[label] || 'None',
      }));
    if (previous?.pinHash !== current?.pinHash) changes.push({ label: 'PIN', text: 'Changed' });
    if (previous?.receiptPhotoId !== current?.receiptPhotoId)
      changes.push({ label: 'Receipt', text: 'Changed' });
    return changes;
  }
  // A decided time zone proposal is cleared from the family, so only the earlier record names it.
  const values =
    recordType === 'families' && action !== 'timezone_proposed' && previous?.proposedTimezone
      ? before
      : (after ?? before);
  return Object.entries(values ?? {})
    .filter(([label, text]) => text && !NAME_LABELS.includes(label))
    .map(([label, text]) => ({ label, text }));
}

/** Who did what, with the values as they were. An edit lists only what it changed. */
export function describeActivity(
  entry: ActivityEntry,
  context: ActivityContext,
): { title: string; values: ActivityValue[] } {
  const { actorId, recordType, previous, current } = entry;
  const action = entry.action.replace('timezone_', '');
  const isOwnAcceptance = action === 'accepted' && actorId !== null && current?.proposedBy === actorId;
  const phrase = isOwnAcceptance
    ? 'applied %'
    : (phrases[`${recordType}.${action}`] ?? phrases[action] ?? 'changed %');
  const { name } = describeSubject(recordType, current ?? previous ?? {}, context);
  const actor = actorId ? context.people.getParent(actorId).label : 'Twinporch';
  return { title: `${actor} ${phrase.replace('%', () => name)}`, values: listValues(entry, context) };
}

/** One write to a repeating event has an entry per date. Those entries form one group, and every other entry its own. */
export function groupActivity(entries: ActivityEntry[]): [ActivityEntry, ...ActivityEntry[]][] {
  const getKey = ({ id, action, createdAt, previous, current }: ActivityEntry): string => {
    const seriesId = (current ?? previous)?.seriesId;
    return seriesId ? `${seriesId}:${action}:${createdAt}` : String(id);
  };
  return [...groupBy(entries, getKey).values()];
}
