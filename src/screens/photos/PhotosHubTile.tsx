import type { ReactElement } from 'react';
import { Tile } from '../../components/Tile';
import { toWallTime } from '../../domain/familyTime';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { useAlbumPhotos, useUploads } from './usePhotos';

export function PhotosHubTile(): ReactElement {
  const navigation = useParentNavigation();
  const formatter = useFormatter();
  const [latest] = useAlbumPhotos();
  const failedCount = useUploads().filter(
    ({ kind, status }) => kind === 'album' && status === 'failed',
  ).length;
  const albumText = latest
    ? `Added ${formatter.formatOnDate(toWallTime(latest.uploadedAt, formatter.zone).date)}`
    : 'Start the album';
  return (
    <Tile
      icon="images"
      tone="teal"
      title="Photos"
      detail={failedCount > 0 ? `${failedCount} not sent` : albumText}
      onPress={() => navigation.navigate('Photos')}
    />
  );
}
