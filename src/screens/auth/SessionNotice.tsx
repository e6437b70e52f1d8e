import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { getErrorText } from '../../domain/wording/errorText';
import { useSession } from '../../hooks/useSession';

/** Explains why the user was signed out or is no longer in a family. */
export function SessionNotice(): ReactElement {
  const noticeCode = useSession((state) => state.noticeCode);
  return <Notice tone="info" text={noticeCode ? getErrorText(noticeCode) : undefined} />;
}
