import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { AppText } from '../../components/AppText';
import { OlderRecordsFooter } from '../../components/OlderRecordsFooter';
import { useContentStyle } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { toWallTime } from '../../domain/familyTime';
import { listAlbumRows, type AlbumRow, type Photo } from '../../domain/photos/album';
import { useFamilyScope } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useOlderRecords } from '../../hooks/useOlderRecords';
import { spacing } from '../../theme';
import { PhotoViewer } from './PhotoViewer';
import { Thumbnail } from './Thumbnail';
import { useAlbumPhotos, usePhotoSource } from './usePhotos';

const PAGE_SIZE = 400;
/** The cache holds a smaller album almost always in full, so a failed look for older photos is not worth showing. */
const MIN_PAGED_PHOTO_COUNT = 100;

const PhotoCell = memo(function PhotoCell({ photo, onOpen }: { photo: Photo; onOpen(id: string): void }) {
  const formatter = useFormatter();
  const dateText = formatter.formatDate(toWallTime(photo.uploadedAt, formatter.zone).date, 'dayMonth');
  return (
    <Touchable
      label={['Photo', photo.caption, dateText].filter(Boolean).join(', ')}
      onPress={() => onOpen(photo.id)}
      style={styles.cell}
    >
      <Thumbnail source={usePhotoSource(photo.id, 'thumbnail')} />
    </Touchable>
  );
});

function GridRow({
  row,
  columnCount,
  onOpen,
}: {
  row: AlbumRow;
  columnCount: number;
  onOpen(id: string): void;
}): ReactElement {
  const formatter = useFormatter();
  if ('month' in row)
    return (
      <AppText role="heading" variant="section" style={styles.month}>
        {formatter.formatDate(row.month, 'monthYear')}
      </AppText>
    );
  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, index) => {
        const photo = row.photos[index];
        if (!photo) return <View key={index} style={styles.cell} />;
        return <PhotoCell key={photo.id} photo={photo} onOpen={onOpen} />;
      })}
    </View>
  );
}

interface AlbumGridProps {
  /** Shown when the album has no photo. */
  emptyState: ReactElement | null;
  header?: ReactElement;
  columnCount?: number;
  /** The viewer's buttons for a photo. Without it, the album is view-only. */
  renderActions?(photo: Photo): ReactNode;
}

/** The album by month, with its viewer. It needs no navigator, and works on a child's session. */
export function AlbumGrid({
  emptyState,
  header,
  columnCount = 3,
  renderActions,
}: AlbumGridProps): ReactElement {
  const { api } = useFamilyScope();
  const formatter = useFormatter();
  const photos = useAlbumPhotos();
  const rows = useMemo(
    () => listAlbumRows(photos, formatter.zone, columnCount),
    [photos, formatter.zone, columnCount],
  );
  const older = useOlderRecords(
    'photos',
    'album',
    (cursor) => api.call('listPhotos', { query: { cursor, limit: PAGE_SIZE } }),
    // A large album fills many screens from the cache.
    { isLazy: photos.length >= MIN_PAGED_PHOTO_COUNT },
  );
  // A store and not component state, so that opening or turning a photo does not re-render the grid.
  const [openIdStore] = useState(() => createStore<string | undefined>(() => undefined));

  return (
    <>
      <FlatList
        testID="album"
        data={rows}
        renderItem={({ item }) => (
          <GridRow row={item} columnCount={columnCount} onOpen={openIdStore.setState} />
        )}
        initialNumToRender={8}
        windowSize={5}
        onEndReached={() => older.status === 'idle' && older.loadMore()}
        contentContainerStyle={[useContentStyle(), styles.content]}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          photos.length >= MIN_PAGED_PHOTO_COUNT ? <OlderRecordsFooter older={older} noun="photos" /> : null
        }
      />
      <PhotoViewer
        photos={photos}
        openIdStore={openIdStore}
        onEndReached={older.loadMore}
        renderActions={renderActions}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingTop: spacing.xs },
  month: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1 },
});
