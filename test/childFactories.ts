import { createHash } from 'node:crypto';
import { buildFamilyRecords, buildPattern, buildRecord } from './factories';

export const childPins = { mia: '1234', leo: '5678' };

export const miaIdentity = {
  accountId: null,
  email: null,
  isEmailConfirmed: false,
  needsPassword: false,
  canResetPassword: false,
  familyId: 'family',
  parentId: null,
  childId: 'mia',
};

/** The children with their PINs, and alternate weeks: with Alex until Monday 11 January, then with Sam. */
export function buildChildRecords() {
  const children = buildFamilyRecords().children.map((child) => ({
    ...child,
    pinHash: `salt:${createHash('sha256').update(`salt${childPins[child.id]}`).digest('hex')}`,
  }));
  return { children, patterns: [buildPattern('2027-01-04')] };
}

export function buildPackingItem(text: string, fields = {}) {
  const list = { childId: 'mia', transitionDate: '2027-01-11', toParentId: 'B' };
  const flags = { mustComeBack: false, packed: false, packedForReturn: false };
  return buildRecord({ ...list, ...flags, id: text, text, position: 0, ...fields });
}

/** Each step's id is its text. */
export function buildRoutineCard(fields = {}, stepTexts = ['Get dressed', 'Brush teeth']) {
  return buildRecord({
    id: 'card',
    childId: 'mia',
    title: 'Good morning',
    emoji: '🌞',
    timeOfDay: 'morning' as const,
    days: [0, 1, 2, 3, 4, 5, 6],
    steps: stepTexts.map((text) => ({ id: text, text })),
    ...fields,
  });
}

export function buildCompletion(stepId: string, fields = {}) {
  return buildRecord({ childId: 'mia', cardId: 'card', stepId, date: '2027-01-09', done: true, ...fields });
}

export function buildMood(fields = {}) {
  return buildRecord({ childId: 'mia', date: '2027-01-09', mood: 4, note: '', ...fields });
}

export function buildChildEvent(title: string, start: string, fields = {}) {
  return buildRecord({
    title,
    start,
    end: null,
    allDay: false,
    location: '',
    childIds: [],
    reminderOffsets: [],
    seriesId: null,
    createdBy: 'A',
    updatedBy: 'A',
    ...fields,
  });
}
