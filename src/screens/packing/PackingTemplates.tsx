import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { isOnList, type PackingItem, type PackingList } from '../../domain/child/packingLists';
import { packingTemplates, type PackingTemplate } from '../../domain/child/packingTemplates';
import { useAction } from '../../hooks/useAction';
import { useFamilyScope } from '../../hooks/useFamily';
import { addPackingItems } from '../../store/childMode/packingMutations';

interface PackingTemplatesProps {
  list: PackingList;
  previousItems: PackingItem[];
}

/** The previous list and the built-in templates, each with only what the list still lacks. */
export function PackingTemplates({ list, previousItems }: PackingTemplatesProps): ReactElement | null {
  const scope = useFamilyScope();
  const add = useAction(({ items }: PackingTemplate) => addPackingItems(scope, list, items));
  const templates = [{ name: 'Previous list', emoji: '🔁', items: previousItems }, ...packingTemplates]
    .map((template) => ({ ...template, items: template.items.filter(({ text }) => !isOnList(list, text)) }))
    .filter(({ items }) => items.length > 0);
  if (templates.length === 0) return null;

  return (
    <>
      <SectionHeader title={list.entries.length === 0 ? 'Or start from a template' : 'Add from a template'} />
      <Notice text={add.errorText} />
      <RowGroup>
        {templates.map((template) => (
          <ListRow
            key={template.name}
            leading={<IconTile emoji={template.emoji} tone="violet" />}
            title={template.name}
            detail={template.items.map(({ text }) => text).join(', ')}
            trailing={<Icon name="add-circle" size={26} color="link" />}
            onPress={() => add.run(template)}
          />
        ))}
      </RowGroup>
    </>
  );
}
