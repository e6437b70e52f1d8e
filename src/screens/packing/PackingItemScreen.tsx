import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { fieldLimits } from '../../api/generated/fieldLimits';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormSheet } from '../../components/form/FormSheet';
import { FormTextField } from '../../components/form/FormTextField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { SwitchRow } from '../../components/form/SwitchRow';
import { getChangedFields } from '../../domain/collections';
import { useFamilyScope, useRecord } from '../../hooks/useFamily';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/types';
import { deletePackingItem, updatePackingItem } from '../../store/childMode/packingMutations';

export function PackingItemScreen({ route }: ScreenProps<'PackingItem'>): ReactElement {
  const { engine } = useFamilyScope();
  const item = useRecord('packingItems', route.params.itemId);
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({
    defaultValues: { text: item?.text ?? '', mustComeBack: item?.mustComeBack ?? false },
  });
  const save = useSubmit(form, async (values) => {
    const changes = getChangedFields(form.formState.defaultValues ?? {}, {
      ...values,
      text: values.text.trim(),
    });
    if (item && Object.keys(changes).length > 0) await updatePackingItem(engine, item, changes);
  });

  return (
    <FormSheet title="Edit item" control={form.control} isFinished={!item && !isConfirming}>
      <FormTextField
        control={form.control}
        name="text"
        label="Item"
        icon="bag-handle-outline"
        limits={fieldLimits.updatePackingItem.text}
        returnKeyType="done"
      />
      <RowGroup>
        <Controller
          control={form.control}
          name="mustComeBack"
          render={({ field }) => (
            <SwitchRow
              icon="return-up-back"
              label="Must come back"
              detail="Also puts it on the list for the way back"
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      <SubmitButton control={form.control} title="Save" onPress={save} />
      <Button title="Remove item" variant="dangerText" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Remove this item?"
        message={`It comes off ${item?.mustComeBack ? 'the outward and return lists' : 'the list'} for everyone.`}
        confirmTitle="Remove"
        onConfirm={() => item && deletePackingItem(engine, item)}
        onClose={() => setIsConfirming(false)}
      />
    </FormSheet>
  );
}
