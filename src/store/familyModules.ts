import type { FamilyModule, FamilyScope } from './FamilySession';

/** The features that keep state or run work outside React for as long as the family is open. */
export type FamilyModules = Record<string, FamilyModule>;

export async function createFamilyModules(_scope: FamilyScope): Promise<FamilyModules> {
  return {};
}
