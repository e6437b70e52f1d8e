import { useCallback, type ReactElement } from 'react';
import { RowGroup } from '../../../components/Card';
import { OptionRow } from '../../../components/form/OptionRow';
import { IconTile } from '../../../components/IconTile';
import { toggleItem } from '../../../domain/collections';
import { formatCount } from '../../../domain/text';
import { useFamilyScope } from '../../../hooks/useFamily';
import { useRequest } from '../../../hooks/useRequest';
import type { ExportRequest } from './useRecordExport';

export const sectionOptions = [
  {
    value: 'messages',
    label: 'Messages',
    noun: 'message',
    detail: 'With earlier versions',
    icon: 'chatbubbles',
    tone: 'info',
  },
  {
    value: 'schedule',
    label: 'Schedule',
    noun: 'proposal',
    detail: 'With outcomes',
    icon: 'calendar',
    tone: 'violet',
  },
  {
    value: 'expenses',
    label: 'Expenses',
    noun: 'item',
    detail: 'With history and settlements',
    icon: 'wallet',
    tone: 'success',
  },
] as const;

interface SectionRowsProps {
  request: ExportRequest;
  onChange(sections: ExportRequest['sections']): void;
}

/** The counts are a preview: the rows work without them. */
export function SectionRows({ request: { from, to, sections }, onChange }: SectionRowsProps): ReactElement {
  const { api } = useFamilyScope();
  const { data: counts } = useRequest(
    useCallback(() => api.call('countExportItems', { query: { from, to } }), [api, from, to]),
  );
  return (
    <RowGroup>
      {sectionOptions.map(({ value, label, noun, detail, icon, tone }) => (
        <OptionRow
          key={value}
          role="checkbox"
          label={label}
          detail={counts ? `${formatCount(counts[value], noun)}, ${detail.toLowerCase()}` : detail}
          leading={<IconTile icon={icon} tone={tone} />}
          isSelected={sections.includes(value)}
          onPress={() => onChange(toggleItem(sections, value))}
        />
      ))}
    </RowGroup>
  );
}
