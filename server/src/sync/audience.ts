/** A family member on whose behalf records are read. `id` is a parent id or a child id. */
export interface Reader {
  role: 'parent' | 'child';
  id: string;
  familyId: string;
}

/** Who may read a record: any of `ALL_PARENTS`, `ALL_CHILDREN`, parent ids and child ids. */
export type Audience = string[];

export const ALL_PARENTS = 'parents';
export const ALL_CHILDREN = 'children';

export function getAudienceKeys(reader: Reader): Audience {
  return [reader.role === 'parent' ? ALL_PARENTS : ALL_CHILDREN, reader.id];
}

export function isInAudience(reader: Reader, audience: Audience): boolean {
  return getAudienceKeys(reader).some((key) => audience.includes(key));
}
