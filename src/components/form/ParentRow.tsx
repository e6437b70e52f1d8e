import type { ReactElement } from 'react';
import { usePeople } from '../../hooks/useFamily';
import { ParentAvatar } from '../ParentAvatar';
import { ChoiceRow } from './ChoiceRow';

export function ParentRow(props: {
  label: string;
  value: string;
  onChange(parentId: string): void;
}): ReactElement {
  const choices = usePeople().parents.map((parent) => ({
    value: parent.id,
    label: parent.label,
    leading: <ParentAvatar parent={parent} size="small" />,
  }));
  return <ChoiceRow icon="person-outline" choices={choices} {...props} />;
}
