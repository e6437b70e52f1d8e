import { useState, type ReactElement } from 'react';
import { getErrorCode } from '../../../api/ApiError';
import { PinPad } from '../../../components/PinPad';
import { getErrorText } from '../../../domain/wording/errorText';
import { useChildMode } from '../../../hooks/useChildMode';
import { usePeople } from '../../../hooks/useFamily';
import { isPinCorrect } from '../../../services/pinHash';

/** Asks for a parent PIN twice and stores it. */
export function NewParentPin({ onSaved }: { onSaved?(): void }): ReactElement {
  const childMode = useChildMode();
  const { children } = usePeople();
  const [{ firstPin, errorText }, setState] = useState<{ firstPin?: string; errorText?: string }>({});

  function restart(text: string): false {
    setState({ errorText: text });
    return false;
  }

  async function choosePin(pin: string): Promise<boolean> {
    const matches = await Promise.all(children.map(({ pinHash = '' }) => isPinCorrect(pin, pinHash)));
    if (matches.includes(true)) return restart('That’s a child’s PIN. Choose another.');
    setState({ firstPin: pin });
    return true;
  }

  async function confirmPin(pin: string): Promise<boolean> {
    if (pin !== firstPin) return restart('Those didn’t match. Start again.');
    await childMode.setParentPin(pin);
    onSaved?.();
    return true;
  }

  return (
    <PinPad
      prompt={firstPin ? 'Enter it once more' : 'Choose a parent PIN'}
      errorText={errorText}
      onSubmit={(pin) =>
        (firstPin ? confirmPin(pin) : choosePin(pin)).catch((error) =>
          restart(getErrorText(getErrorCode(error))),
        )
      }
    />
  );
}
