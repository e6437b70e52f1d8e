import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '../../../components/form/FormSheet';
import { useChildModeState } from '../../../hooks/useChildMode';
import { usePeople } from '../../../hooks/useFamily';
import { NoChildrenState } from '../../family/NoChildrenState';
import { UnnamedCoParentNotice } from '../../family/UnnamedCoParentNotice';
import { ChildChooser } from './ChildChooser';
import { NewParentPin } from './NewParentPin';

export function EnterChildModeScreen(): ReactElement {
  const { control } = useForm();
  const { children } = usePeople();
  const hasParentPin = useChildModeState((state) => state.hasParentPin);
  const content = hasParentPin ? (
    <>
      <UnnamedCoParentNotice />
      <ChildChooser choices={children} />
    </>
  ) : (
    <NewParentPin />
  );
  return (
    <FormSheet
      title="Child mode"
      subtitle={hasParentPin ? 'Who’s using the phone?' : 'First, a PIN that only you know, for leaving it.'}
      control={control}
    >
      {children.length > 0 ? content : <NoChildrenState />}
    </FormSheet>
  );
}
