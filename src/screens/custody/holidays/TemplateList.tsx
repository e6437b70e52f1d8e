import { Fragment, type ReactElement } from 'react';
import { RowGroup } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { holidayTemplatesByRegion, type HolidayTemplate } from '../../../domain/custody/holidayTemplates';
import { usePeople } from '../../../hooks/useFamily';
import { useProposalText } from '../../../hooks/useProposalText';

// A child's profile holds only the birth year, so the parent sets a birthday's date.
const blankTemplate: HolidayTemplate = {
  name: '',
  anchor: { type: 'fixed_date', month: 1, day: 1 },
  offsetDays: 0,
  nightCount: 1,
};

export function TemplateList({
  onSelect,
}: {
  onSelect(template: HolidayTemplate, childIds: string[]): void;
}): ReactElement {
  const people = usePeople();
  const proposalText = useProposalText();
  return (
    <>
      <RowGroup>
        {people.children.map(({ id, name, avatar }) => (
          <ListRow
            key={id}
            leading={<IconTile emoji={avatar} tone="warning" />}
            title={`${name}’s birthday`}
            detail="You choose the date"
            onPress={() => onSelect({ ...blankTemplate, name: `${name}’s birthday` }, [id])}
          />
        ))}
        <ListRow
          leading={<IconTile icon="create" tone="info" />}
          title="Something else"
          detail="Any date that comes round each year"
          onPress={() => onSelect(blankTemplate, people.childIds)}
        />
      </RowGroup>
      {Object.entries(holidayTemplatesByRegion).map(([region, templates]) => (
        <Fragment key={region}>
          <SectionHeader title={region} />
          <RowGroup>
            {templates.map(({ emoji, ...template }) => (
              <ListRow
                key={template.name}
                leading={<IconTile emoji={emoji} />}
                title={template.name}
                detail={proposalText.describeTemplate(template)}
                onPress={() => onSelect(template, people.childIds)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </>
  );
}
