import type { ReactElement } from 'react';
import { FormSheet } from '../../../components/form/FormSheet';
import { PatternFields } from './PatternFields';
import { usePatternForm } from './usePatternForm';

export function SetPatternScreen(): ReactElement {
  const patternForm = usePatternForm();
  return (
    <FormSheet title="Set pattern" subtitle="Each square is one night." control={patternForm.form.control}>
      <PatternFields {...patternForm} />
    </FormSheet>
  );
}
