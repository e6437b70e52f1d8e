import { useState, type ReactElement } from 'react';
import { toggleItem } from '../../domain/collections';
import { usePeople } from '../../hooks/useFamily';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { RowGroup } from '../Card';
import { Emoji } from '../Emoji';
import { FieldRow } from './FieldRow';
import { OptionRow } from './OptionRow';

const MAX_LISTED_NAME_COUNT = 3;

interface ChildrenRowProps {
  value: string[];
  onChange(childIds: string[]): void;
  /** What no selection means. Without it, the last selected child cannot be cleared. */
  emptyText?: string;
}

export function ChildrenRow({ value, onChange, emptyText }: ChildrenRowProps): ReactElement {
  const people = usePeople();
  const [isOpen, setIsOpen] = useState(false);
  const names = people.getChildren(value).map((child) => child.name);
  const valueText =
    names.length > MAX_LISTED_NAME_COUNT ? `${names.length} children` : names.join(', ') || emptyText;

  function toggleChild(childId: string): void {
    const childIds = toggleItem(value, childId);
    if (childIds.length > 0 || emptyText) onChange(childIds);
  }

  return (
    <>
      <FieldRow
        icon="people-outline"
        label="Children"
        valueText={valueText}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title="Children"
        subtitle={emptyText ? undefined : 'Choose at least one.'}
        onClose={() => setIsOpen(false)}
      >
        <RowGroup>
          {people.children.map(({ id, name, avatar }) => (
            <OptionRow
              key={id}
              role="checkbox"
              label={name}
              leading={<Emoji symbol={avatar} />}
              isSelected={value.includes(id)}
              onPress={() => toggleChild(id)}
            />
          ))}
        </RowGroup>
        <Button title="Done" onPress={() => setIsOpen(false)} />
      </BottomSheet>
    </>
  );
}
