import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { fieldLimits } from '../../api/generated/fieldLimits';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/form/FormTextField';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { useServices } from '../../hooks/useSession';
import type { RoutineValues } from './useRoutineForm';

const limits = fieldLimits.createRoutineCard.steps;

/** A step keeps its id when it moves, and so keeps today's tick. */
export function StepFields({ control }: { control: Control<RoutineValues> }): ReactElement {
  const { createId } = useServices();
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'steps', keyName: 'fieldKey' });
  return (
    <>
      {fields.map(({ fieldKey }, index) => (
        <Row key={fieldKey} gap="xs" style={styles.step}>
          <Column isFlexible>
            <FormTextField
              control={control}
              name={`steps.${index}.text`}
              label={`Step ${index + 1}`}
              limits={limits.text}
              returnKeyType="done"
            />
          </Column>
          <Column gap="sm">
            {/* As tall as the field's label at any font scale, which levels the buttons with the input. */}
            <AppText aria-hidden variant="label">
              {'\u00a0'}
            </AppText>
            <Row gap="none">
              <IconButton
                icon="arrow-up"
                variant="plain"
                label={`Move step ${index + 1} up`}
                isDisabled={index === 0}
                onPress={() => swap(index, index - 1)}
              />
              <IconButton
                icon="trash-outline"
                variant="plain"
                label={`Remove step ${index + 1}`}
                isDisabled={fields.length === limits.minItems}
                onPress={() => remove(index)}
              />
            </Row>
          </Column>
        </Row>
      ))}
      {fields.length < limits.maxItems && (
        <Button
          title="Add a step"
          icon="add"
          variant="secondary"
          isCompact
          onPress={() => append({ id: createId(), text: '' }, { focusName: `steps.${fields.length}.text` })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ step: { alignItems: 'flex-start' } });
