import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { useParentNavigation } from '../../navigation/useParentNavigation';

export function NoChildrenState(): ReactElement {
  const navigation = useParentNavigation();
  return (
    <EmptyState
      icon="happy-outline"
      text="No children yet — add the first one"
      action={{ title: 'Add a child', onPress: () => navigation.navigate('ChildEditor') }}
    />
  );
}
