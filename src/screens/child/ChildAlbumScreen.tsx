import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import type { ChildViewParamList } from '../../navigation/types';
import { AlbumGrid } from '../photos/AlbumGrid';
import { ChildButton } from './ChildButton';
import { useChildViewer } from './childContext';
import { ChildFrame } from './ChildFrame';

export function ChildAlbumScreen({
  navigation,
}: NativeStackScreenProps<ChildViewParamList, 'Album'>): ReactElement {
  const { isOlder } = useChildViewer();
  return (
    <ChildFrame
      title="Our photos"
      leading={<ChildButton icon="arrow-back" label="Back" onPress={navigation.goBack} />}
    >
      <AlbumGrid
        columnCount={isOlder ? 3 : 2}
        emptyState={<EmptyState icon="images-outline" text="No photos yet. Your parents can add some." />}
      />
    </ChildFrame>
  );
}
