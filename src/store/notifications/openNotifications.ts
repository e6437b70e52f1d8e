import type { FamilyModule, FamilyScope } from '../FamilySession';

export async function openNotifications(scope: FamilyScope): Promise<FamilyModule> {
  void scope;
  return {};
}
