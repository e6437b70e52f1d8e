import type { ReactElement } from 'react';
import type { TimeInputProps } from '../../src/services/PlatformServices';

/** An invisible time input over the formatted text, which opens the browser's picker. */
export function BrowserTimeInput({ label, value, onChange, children }: TimeInputProps): ReactElement {
  return (
    <div
      style={{
        position: 'relative',
        display: 'flex',
        alignItems: 'center',
        justifyContent: 'flex-end',
        minHeight: 44,
        minWidth: 44,
      }}
    >
      {children}
      <input
        type="time"
        aria-label={label}
        value={value}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => event.target.value && onChange(event.target.value)}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          boxSizing: 'border-box',
          opacity: 0,
          cursor: 'pointer',
        }}
      />
    </div>
  );
}
