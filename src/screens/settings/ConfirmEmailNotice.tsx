import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useSession';

export function ConfirmEmailNotice(): ReactElement | null {
  const api = useSession((state) => state.api);
  const identity = useSession((state) => state.credentials?.identity);
  const [isSent, setIsSent] = useState(false);
  const resend = useAction(() => api.call('resendConfirmation').then(() => setIsSent(true)));

  if (identity?.isEmailConfirmed !== false) return null;
  if (isSent) return <Notice tone="success" text={`We’ve sent a new link to ${identity.email}.`} />;
  return (
    <Notice
      tone={resend.errorText ? 'danger' : 'info'}
      text={
        resend.errorText ??
        'Your e-mail address isn’t confirmed yet, so we can’t e-mail you when something is waiting.'
      }
    >
      <Button
        title="Send the link again"
        variant="card"
        isCompact
        isBusy={resend.isBusy}
        onPress={resend.run}
      />
    </Notice>
  );
}
