import type { Schemas } from '../../api/types';
import type { DateRange } from '../calendarDate';

export type Pattern = Schemas['Pattern'];
export type Override = Schemas['Override'];
export type HolidayRule = Schemas['HolidayRule'];
export type HolidayAnchor = Schemas['HolidayAnchor'];

/** Records of any status; only accepted ones decide a night. Results are cached per object, so never mutate one. */
export interface Schedule {
  patterns: Pattern[];
  overrides: Override[];
  holidayRules: HolidayRule[];
  /** Set in a preview. They precede `overrides`, which stays the same array and so keeps its index. */
  previewedOverrides?: Override[];
}

/** Who has a night, and the record that decides it. `range` is the whole override or that year's holiday. */
export type Night =
  | { parentId: string; kind: 'patterns'; record: Pattern }
  | { parentId: string; kind: 'overrides'; record: Override; range: DateRange }
  | { parentId: string; kind: 'holidayRules'; record: HolidayRule; range: DateRange };
