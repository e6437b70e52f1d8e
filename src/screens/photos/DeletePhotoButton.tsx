import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { Photo } from '../../domain/photos/album';
import { useFamilyScope } from '../../hooks/useFamily';
import { deletePhoto } from '../../store/photos/photoMutations';
import { ViewerButton } from './viewer/ViewerButton';

const SHEET_DISMISSAL_MS = 100;

/** Renders nothing unless the signed-in parent uploaded the photo. */
export function DeletePhotoButton({ photo }: { photo: Photo }): ReactElement | null {
  const { engine, identity } = useFamilyScope();
  const [isConfirming, setIsConfirming] = useState(false);
  if (photo.uploaderId !== identity.parentId) return null;

  // Deleting closes the viewer. iOS leaves it on screen if this sheet, a modal above it, is dismissed in the same frame.
  async function closeAndDelete(): Promise<void> {
    setIsConfirming(false);
    await new Promise((resolve) => setTimeout(resolve, SHEET_DISMISSAL_MS));
    await deletePhoto(engine, photo.id);
  }

  return (
    <>
      <ViewerButton icon="trash-outline" label="Delete photo" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete this photo?"
        message="It’s removed from the album for everyone in the family, and can’t be brought back."
        confirmTitle="Delete for everyone"
        onConfirm={closeAndDelete}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
