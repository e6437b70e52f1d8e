import type { AreaRoutes } from '../../navigation/types';
import { EditMessageScreen } from './EditMessageScreen';
import { MessageSearchScreen } from './MessageSearchScreen';
import { MessageVersionsScreen } from './MessageVersionsScreen';

export type MessageParams = {
  MessageSearch: undefined;
  MessageVersions: { messageId: string };
  EditMessage: { messageId: string };
};

export const messageRoutes: AreaRoutes = {
  details: { MessageSearch: MessageSearchScreen, MessageVersions: MessageVersionsScreen },
  sheets: { EditMessage: EditMessageScreen },
};
