import type { FamilyModule, FamilyScope } from '../FamilySession';

export async function openMessageOutbox(scope: FamilyScope): Promise<FamilyModule> {
  void scope;
  return {};
}
