import type { FamilyScope } from '../FamilySession';
import { ChildMode } from './ChildMode';

export async function openChildMode(scope: FamilyScope): Promise<ChildMode> {
  const childMode = new ChildMode(scope);
  await childMode.load();
  return childMode;
}
