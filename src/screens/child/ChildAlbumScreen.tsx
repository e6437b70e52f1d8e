import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import type { ChildViewParamList } from '../../navigation/types';
import { ChildButton } from './ChildButton';
import { ChildFrame } from './ChildFrame';

export function ChildAlbumScreen({
  navigation,
}: NativeStackScreenProps<ChildViewParamList, 'Album'>): ReactElement {
  return (
    <ChildFrame
      title="Our photos"
      leading={<ChildButton icon="arrow-back" label="Back" onPress={navigation.goBack} />}
    >
      <EmptyState icon="images-outline" text="No photos yet. They’ll be here when a grown-up adds some." />
    </ChildFrame>
  );
}
