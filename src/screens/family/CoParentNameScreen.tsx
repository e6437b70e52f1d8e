import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { fieldLimits } from '../../api/generated/fieldLimits';
import { FormSheet } from '../../components/form/FormSheet';
import { FormTextField } from '../../components/form/FormTextField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useFamilyScope, usePeople } from '../../hooks/useFamily';
import { useSubmit } from '../../hooks/useSubmit';
import { updateParent } from '../../store/settingsMutations';

/** For a co-parent who has not joined or has left. A member chooses their own name. */
export function CoParentNameScreen(): ReactElement {
  const { engine } = useFamilyScope();
  const { coParent, isCoParentUnnamed } = usePeople();
  const form = useForm({ defaultValues: { name: isCoParentUnnamed ? '' : coParent.nameForChildren } });
  const save = useSubmit(form, ({ name }) =>
    updateParent(engine, coParent, { nameForChildren: name.trim() }),
  );

  return (
    <FormSheet title="The other home" subtitle="Whoever joins chooses their own name." control={form.control}>
      <FormTextField
        control={form.control}
        name="name"
        label="What the children call your co-parent"
        icon="happy-outline"
        placeholder="Dad, Mum, Mama…"
        hint="As in “Tonight you’re at Dad’s house”."
        limits={{ ...fieldLimits.updateParent.nameForChildren, minLength: 1 }}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <SubmitButton control={form.control} title="Save" onPress={save} />
    </FormSheet>
  );
}
