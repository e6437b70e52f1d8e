import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Layout';
import { touchTarget } from '../../theme';

/** Gives the `isFlexible` button inside it the height of a child's touch target. */
export function ChildTarget({ children }: { children: ReactNode }): ReactElement {
  return <Column style={styles.target}>{children}</Column>;
}

const styles = StyleSheet.create({ target: { minHeight: touchTarget.child } });
