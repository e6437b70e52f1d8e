import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { fieldLimits } from '../../api/generated/fieldLimits';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { CurrencyRow } from '../../components/form/CurrencyRow';
import { FormSheet } from '../../components/form/FormSheet';
import { FormTextField } from '../../components/form/FormTextField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TimeZoneRow } from '../../components/form/TimeZoneRow';
import { getChangedFields } from '../../domain/collections';
import { useFamily, useFamilyScope, usePeople } from '../../hooks/useFamily';
import { useSubmit } from '../../hooks/useSubmit';
import { changeTimezone, updateFamily } from '../../store/settingsMutations';

export function FamilyDetailsScreen(): ReactElement {
  const { engine } = useFamilyScope();
  const family = useFamily();
  const { hasCoParent, coParent } = usePeople();
  const [defaultValues] = useState({
    name: family.name,
    currency: family.currency,
    timezone: family.timezone,
  });
  const form = useForm({ defaultValues });
  const save = useSubmit(form, async (values) => {
    const { timezone, ...changes } = getChangedFields(defaultValues, { ...values, name: values.name.trim() });
    if (Object.keys(changes).length > 0) await updateFamily(engine, family, changes);
    if (timezone) await changeTimezone(engine, family, 'propose', timezone);
  });

  return (
    <FormSheet title="Your family" control={form.control}>
      <FormTextField
        control={form.control}
        name="name"
        label="Family name"
        icon="home-outline"
        limits={fieldLimits.updateFamily.name}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <RowGroup>
        <Controller
          control={form.control}
          name="currency"
          render={({ field }) => <CurrencyRow value={field.value} onChange={field.onChange} />}
        />
      </RowGroup>
      <AppText variant="detail" color="textSecondary">
        New expenses start in this currency. Earlier ones keep their own.
      </AppText>
      <RowGroup>
        <Controller
          control={form.control}
          name="timezone"
          render={({ field }) => <TimeZoneRow value={field.value} onChange={field.onChange} />}
        />
      </RowGroup>
      <AppText variant="detail" color="textSecondary">
        Dates and handover times follow this time zone.
        {hasCoParent ? ` A change waits until ${coParent.displayName} accepts it.` : ''}
      </AppText>
      <SubmitButton control={form.control} title="Save" onPress={save} />
    </FormSheet>
  );
}
