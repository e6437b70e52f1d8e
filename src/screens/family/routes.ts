import type { AreaRoutes } from '../../navigation/types';
import { ChildEditorScreen } from './ChildEditorScreen';
import { CoParentNameScreen } from './CoParentNameScreen';
import { InviteScreen } from './InviteScreen';
import { JoinFamilyScreen } from './JoinFamilyScreen';

export type FamilyParams = {
  ChildEditor: { childId: string } | undefined;
  CoParentName: undefined;
  Invite: undefined;
  JoinFamily: undefined;
};

export const familyRoutes: AreaRoutes = {
  details: { Invite: InviteScreen, JoinFamily: JoinFamilyScreen },
  sheets: { ChildEditor: ChildEditorScreen, CoParentName: CoParentNameScreen },
};
