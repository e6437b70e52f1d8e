import { useState, type ReactElement } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { ColorPicker } from '../../components/form/ColorPicker';
import { FormSheet } from '../../components/form/FormSheet';
import { SubmitButton } from '../../components/form/SubmitButton';
import { getChangedFields } from '../../domain/collections';
import { useFamilyScope, usePeople } from '../../hooks/useFamily';
import { useSubmit } from '../../hooks/useSubmit';
import { updateParent } from '../../store/settingsMutations';
import { ParentNameFields } from '../family/ParentNameFields';

export function ProfileScreen(): ReactElement {
  const { engine } = useFamilyScope();
  const { me, coParent } = usePeople();
  const [defaultValues] = useState({
    displayName: me.displayName,
    nameForChildren: me.nameForChildren,
    color: me.color,
  });
  const form = useForm({ defaultValues });
  const save = useSubmit(form, async ({ color, ...names }) => {
    const displayName = names.displayName.trim();
    const changes = getChangedFields(defaultValues, {
      color,
      displayName,
      nameForChildren: names.nameForChildren.trim() || displayName,
    });
    if (Object.keys(changes).length > 0) await updateParent(engine, me, changes);
  });

  return (
    <FormSheet title="Your profile" control={form.control}>
      <FormProvider {...form}>
        <ParentNameFields />
      </FormProvider>
      <Controller
        control={form.control}
        name="color"
        render={({ field }) => (
          <ColorPicker value={field.value} onChange={field.onChange} takenColor={coParent.color} />
        )}
      />
      <SubmitButton control={form.control} title="Save" onPress={save} />
    </FormSheet>
  );
}
