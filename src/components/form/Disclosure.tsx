import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../Button';

/** Keeps rarely used fields behind a button. Once open it stays open, so a field's error is never hidden. */
export function Disclosure({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return isOpen ? (
    <>{children}</>
  ) : (
    <Button title={title} variant="text" icon="chevron-down" onPress={() => setIsOpen(true)} />
  );
}
