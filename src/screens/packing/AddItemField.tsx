import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { fieldLimits } from '../../api/generated/fieldLimits';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/form/FormTextField';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pills';
import { isOnList, type PackingList } from '../../domain/child/packingLists';
import { validateText } from '../../domain/validation';
import { getErrorText } from '../../domain/wording/errorText';
import { useFamilyScope } from '../../hooks/useFamily';
import { useSubmit } from '../../hooks/useSubmit';
import { addPackingItems } from '../../store/childMode/packingMutations';

const limits = fieldLimits.addPackingItems.items;

export function AddItemField({ list }: { list: PackingList }): ReactElement {
  const scope = useFamilyScope();
  const form = useForm({ defaultValues: { text: '', mustComeBack: false }, reValidateMode: 'onSubmit' });
  const add = useSubmit(form, async ({ text, mustComeBack }) => {
    await addPackingItems(scope, list, [{ text: text.trim(), mustComeBack }]);
    form.reset();
  });

  function validateItem(text: string): string | undefined {
    if (list.entries.length >= limits.maxItems) return getErrorText('packing_list_full');
    return isOnList(list, text) ? 'That’s already on the list.' : validateText(text, limits.text);
  }

  return (
    <Card>
      <FormTextField
        control={form.control}
        name="text"
        label="New item"
        icon="bag-handle-outline"
        placeholder="What needs to go?"
        validate={validateItem}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={add}
      />
      <Notice text={form.formState.errors.root?.message} />
      <Row isWrapping>
        <Controller
          control={form.control}
          name="mustComeBack"
          render={({ field }) => (
            <Pill
              role="checkbox"
              option={{ label: 'Must come back', emoji: field.value ? '✓' : undefined }}
              isSelected={field.value}
              onPress={() => field.onChange(!field.value)}
            />
          )}
        />
        <Button title="Add item" icon="add" isCompact isFlexible onPress={add} />
      </Row>
    </Card>
  );
}
