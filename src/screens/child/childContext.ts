import { createContext, useContext } from 'react';
import type { Child } from '../../api/types';

export interface ChildViewer {
  child: Child;
  /** Gets dates, times and a calmer style. */
  isOlder: boolean;
}

export const ChildContext = createContext<ChildViewer | null>(null);

/** On a shared device the cache holds the whole family, so every child screen filters by this child. */
export function useChildViewer(): ChildViewer {
  const viewer = useContext(ChildContext);
  if (!viewer) throw new Error('ChildContext has no provider');
  return viewer;
}
