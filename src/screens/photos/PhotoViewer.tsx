import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Layout';
import { toWallTime } from '../../domain/familyTime';
import type { Photo } from '../../domain/photos/album';
import { usePeople } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { spacing } from '../../theme';
import { usePhotoSource } from './usePhotos';
import { FullImage } from './viewer/FullImage';
import { ViewerButton } from './viewer/ViewerButton';
import { ViewerFrame } from './viewer/ViewerFrame';
import { ZoomPager } from './viewer/ZoomPager';

const PREFETCH_DISTANCE = 3;

function AlbumImage({ id }: { id: string }): ReactElement {
  return (
    <FullImage source={usePhotoSource(id, 'full')} failureText="This photo will show when you’re online." />
  );
}

interface PhotoViewerProps {
  photos: Photo[];
  /** The id of the photo on screen. The viewer is closed while it is not in `photos`. */
  openIdStore: StoreApi<string | undefined>;
  onEndReached?(): void;
  /** Without it, the viewer is view-only. */
  renderActions?(photo: Photo): ReactNode;
}

export function PhotoViewer({
  photos,
  openIdStore,
  onEndReached,
  renderActions,
}: PhotoViewerProps): ReactElement | null {
  const people = usePeople();
  const formatter = useFormatter();
  const photoId = useStore(openIdStore);
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  if (!photo) return null;

  function showIndex(nextIndex: number): void {
    openIdStore.setState(photos[nextIndex]?.id);
    if (nextIndex >= photos.length - PREFETCH_DISTANCE) onEndReached?.();
  }

  const uploader = people.getParent(photo.uploaderId);
  const { date } = toWallTime(photo.uploadedAt, formatter.zone);
  const takenDate = toWallTime(photo.takenAt ?? photo.uploadedAt, formatter.zone).date;
  const takenText = takenDate < date ? ` · taken ${formatter.formatDate(takenDate, 'dayMonth')}` : '';
  // A view-only album is the children's, who know a parent as "Mum" or "Dad".
  const uploaderName = renderActions ? uploader.objectLabel : uploader.nameForChildren;
  return (
    <ViewerFrame
      title={formatter.formatDate(date)}
      subtitle={`Added by ${uploaderName}${takenText}`}
      actions={renderActions?.(photo)}
      onClose={() => openIdStore.setState(undefined)}
    >
      <ZoomPager
        pages={photos}
        index={index}
        label={photo.caption || 'Photo'}
        onIndexChange={showIndex}
        renderPage={({ id }) => <AlbumImage id={id} />}
      />
      <Row style={styles.footer}>
        <ViewerButton
          icon="chevron-back"
          label="Previous photo"
          isDisabled={index === 0}
          onPress={() => showIndex(index - 1)}
        />
        <ScrollView style={styles.caption} contentContainerStyle={styles.captionContent}>
          <AppText aria-live="polite" color="onDark" isCentered>
            {photo.caption}
          </AppText>
        </ScrollView>
        <ViewerButton
          icon="chevron-forward"
          label="Next photo"
          isDisabled={index === photos.length - 1}
          onPress={() => showIndex(index + 1)}
        />
      </Row>
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.lg },
  // A fixed height keeps the photo still while captions of different lengths pass.
  caption: { flex: 1, height: 88 },
  captionContent: { flexGrow: 1, justifyContent: 'center' },
});
