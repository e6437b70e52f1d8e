import type { FamilyModule, FamilyScope } from '../FamilySession';

export async function openChildMode(scope: FamilyScope): Promise<FamilyModule> {
  void scope;
  return {};
}
