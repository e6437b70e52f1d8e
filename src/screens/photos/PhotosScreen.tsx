import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ScreenFrame } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { AlbumGrid } from './AlbumGrid';
import { DeletePhotoButton } from './DeletePhotoButton';
import { UploadRow } from './UploadRow';
import { useUploads } from './usePhotos';

export function PhotosScreen({ navigation }: ScreenProps<'Photos'>): ReactElement {
  const uploads = useUploads().filter(({ kind }) => kind === 'album');
  const addPhotos = (): void => navigation.navigate('AddPhotos');
  const hasUploads = uploads.length > 0;

  const uploadList = (
    <View style={styles.uploads}>
      <RowGroup>
        {uploads.map((upload) => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
      </RowGroup>
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="images-outline"
      text="No photos yet — add the first one"
      action={{ title: 'Add a photo', onPress: addPhotos }}
    />
  );

  return (
    <ScreenFrame>
      <ScreenHeader
        title="Photos"
        subtitle="One album for both homes"
        onBack={navigation.goBack}
        actions={<IconButton icon="add" label="Add photos" onPress={addPhotos} />}
      />
      <AlbumGrid
        header={hasUploads ? uploadList : undefined}
        emptyState={hasUploads ? null : emptyState}
        renderActions={(photo) => <DeletePhotoButton key={photo.id} photo={photo} />}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ uploads: { paddingTop: spacing.md } });
