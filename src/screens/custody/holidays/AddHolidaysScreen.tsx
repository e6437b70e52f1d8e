import { useMemo, useState, type ReactElement } from 'react';
import { FormProvider, useFieldArray, useForm, useWatch } from 'react-hook-form';
import { fieldLimits } from '../../../api/generated/fieldLimits';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Disclosure } from '../../../components/form/Disclosure';
import { FormSheet } from '../../../components/form/FormSheet';
import { Column } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import type { HolidayTemplate } from '../../../domain/custody/holidayTemplates';
import type { ProposalContent } from '../../../domain/custody/proposals';
import type { HolidayRule } from '../../../domain/custody/types';
import { useFamilyScope, usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { ProposalEffects } from '../proposal/ProposalEffects';
import { emptyTerms, useDraftFields, useSubmitProposal } from '../proposal/proposalForm';
import { NoteField, ReplyByField, SendProposalButton } from '../proposal/ProposalFormParts';
import { HolidayFields, type HolidaysValues } from './HolidayFields';
import { TemplateList } from './TemplateList';

export function AddHolidaysScreen(): ReactElement {
  const { createId } = useFamilyScope().services;
  const { me, coParent } = usePeople();
  const { today } = useFormatter();
  const getDraftFields = useDraftFields();
  const [isChoosing, setIsChoosing] = useState(false);
  const form = useForm<HolidaysValues>({ defaultValues: { ...emptyTerms, rules: [] } });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'rules', keyName: 'key' });
  const values = useWatch({ control: form.control }) as HolidaysValues;

  const draft = useMemo((): (ProposalContent & { kind: 'holidayRules' }) | null => {
    const groupId = values.rules[0]?.id ?? '';
    const [first, ...rest] = values.rules.map((rule): HolidayRule => ({
      ...rule,
      ...getDraftFields(rule.id, groupId, values),
      name: rule.name.trim(),
      startDate: today,
      effectiveFrom: null,
      endsRuleId: null,
    }));
    return first ? { kind: 'holidayRules', records: [first, ...rest] } : null;
  }, [values, today, getDraftFields]);
  const submit = useSubmitProposal(form, draft);

  function addHoliday(template: HolidayTemplate, childIds: string[]): void {
    setIsChoosing(false);
    const defaults = {
      evenYearParentId: me.id,
      oddYearParentId: coParent.id,
      startTime: null,
      endTime: null,
      handoverLocation: '',
    };
    append({ ...defaults, ...template, id: createId(), childIds }, { shouldFocus: false });
  }

  return (
    <FormSheet
      // A new key opens the fields at the top, wherever the templates were scrolled to.
      key={draft ? 'fields' : 'templates'}
      title="Add holidays"
      subtitle={draft ? 'They repeat every year.' : 'Pick one, then adjust it.'}
      control={form.control}
    >
      {draft ? (
        <FormProvider {...form}>
          {fields.map(({ key, id }, index) => {
            const rule = draft.records.find((record) => record.id === id);
            const title = `Holiday ${index + 1}`;
            return (
              <Column key={key} role="group" aria-label={title}>
                <SectionHeader
                  title={title}
                  action={{
                    title: 'Remove',
                    label: `Remove holiday ${index + 1}`,
                    onPress: () => remove(index),
                  }}
                />
                {rule && <HolidayFields index={index} rule={rule} />}
              </Column>
            );
          })}
          {fields.length < fieldLimits.proposeHolidayRules.rules.maxItems && (
            <Button
              title="Add another holiday"
              variant="secondary"
              icon="add"
              onPress={() => setIsChoosing(true)}
            />
          )}
          <Disclosure title="Add a note or a reply date">
            <NoteField />
            <ReplyByField />
          </Disclosure>
          <Card>
            <ProposalEffects proposal={draft} />
          </Card>
          <SendProposalButton saveTitle="Save holidays" onPress={submit} />
        </FormProvider>
      ) : (
        <TemplateList onSelect={addHoliday} />
      )}
      <BottomSheet isVisible={isChoosing} title="Add another holiday" onClose={() => setIsChoosing(false)}>
        <TemplateList onSelect={addHoliday} />
      </BottomSheet>
    </FormSheet>
  );
}
