import { useEffect, useState, type ReactElement } from 'react';
import { PinPad } from '../../../components/PinPad';
import { countTriesLeft, getLockoutRemainingMs, type PinKind } from '../../../domain/child/pinLockout';
import { MINUTE_MS } from '../../../domain/durations';
import { formatCount } from '../../../domain/text';
import { getErrorText } from '../../../domain/wording/errorText';
import { useChildModeState } from '../../../hooks/useChildMode';
import { useFamilyScope } from '../../../hooks/useFamily';

const SECOND_MS = 1000;

interface GuardedPinPadProps {
  kind: PinKind;
  prompt: string;
  /** Resolves with whether the PIN was accepted. */
  onSubmit(pin: string): Promise<boolean>;
}

/** A PIN pad that counts down the tries left, and is disabled during a lockout. */
export function GuardedPinPad({ kind, prompt, onSubmit }: GuardedPinPadProps): ReactElement {
  const { engine } = useFamilyScope();
  const attempts = useChildModeState((state) => state.attempts[kind]);
  const [nowMs, setNowMs] = useState(() => engine.getNow());
  const [failure, setFailure] = useState<'wrong_pin' | 'unexpected'>();
  const remainingMs = getLockoutRemainingMs(kind, attempts, nowMs);
  const isLocked = remainingMs > 0;

  useEffect(() => {
    if (!isLocked) return undefined;
    const timer = setInterval(() => {
      setNowMs(engine.getNow());
      setFailure(undefined);
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [engine, isLocked]);

  async function submit(pin: string): Promise<boolean> {
    const isAccepted = await onSubmit(pin).catch(() => null);
    setNowMs(engine.getNow());
    if (!isAccepted) setFailure(isAccepted === null ? 'unexpected' : 'wrong_pin');
    return isAccepted === true;
  }

  function getFailureText(): string | undefined {
    if (isLocked)
      return `Too many tries. Try again in ${formatCount(Math.ceil(remainingMs / MINUTE_MS), 'minute')}.`;
    if (failure === 'wrong_pin')
      return `That’s not it. ${formatCount(countTriesLeft(attempts), 'try', 'tries')} left.`;
    return failure && getErrorText(failure);
  }

  return <PinPad prompt={prompt} errorText={getFailureText()} isDisabled={isLocked} onSubmit={submit} />;
}
