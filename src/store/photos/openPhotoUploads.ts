import type { FamilyModule, FamilyScope } from '../FamilySession';

export async function openPhotoUploads(scope: FamilyScope): Promise<FamilyModule> {
  void scope;
  return {};
}
