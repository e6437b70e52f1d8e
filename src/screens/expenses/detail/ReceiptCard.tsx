import { useState, type ReactElement } from 'react';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Thumbnail } from '../../photos/Thumbnail';
import { UploadRow } from '../../photos/UploadRow';
import { useUploads } from '../../photos/usePhotos';
import { FullImage } from '../../photos/viewer/FullImage';
import { ViewerFrame } from '../../photos/viewer/ViewerFrame';
import { ZoomPager } from '../../photos/viewer/ZoomPager';
import { useReceiptSource } from '../useReceiptSource';

const FAILURE_TEXT = 'The receipt can’t be shown. You may be offline, or it may not have been sent yet.';

export function ReceiptCard({
  photoId,
  description,
}: {
  photoId: string;
  description: string;
}): ReactElement {
  const upload = useUploads().find(({ id }) => id === photoId);
  const thumbnailSource = useReceiptSource(photoId, 'thumbnail');
  const fullSource = useReceiptSource(photoId, 'full');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowGroup>
        {upload ? (
          <UploadRow upload={upload} />
        ) : (
          <ListRow
            leading={<Thumbnail source={thumbnailSource} size={56} />}
            title="Receipt"
            detail="View full size"
            onPress={() => setIsOpen(true)}
          />
        )}
      </RowGroup>
      {isOpen && (
        <ViewerFrame title="Receipt" subtitle={description} onClose={() => setIsOpen(false)}>
          <ZoomPager
            pages={[{ id: photoId }]}
            index={0}
            label={`Receipt for ${description}`}
            renderPage={() => <FullImage source={fullSource} failureText={FAILURE_TEXT} />}
          />
        </ViewerFrame>
      )}
    </>
  );
}
