import { useStore } from 'zustand';
import type { ChildMode, ChildModeState } from '../store/childMode/ChildMode';
import { useFamilySession } from './useFamily';

export function useChildMode(): ChildMode {
  return useFamilySession().modules.childMode;
}

export function useChildModeState<TValue>(select: (state: ChildModeState) => TValue): TValue {
  return useStore(useChildMode().store, select);
}
