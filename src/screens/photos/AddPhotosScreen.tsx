import type { ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { fieldLimits } from '../../api/generated/fieldLimits';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FormSheet } from '../../components/form/FormSheet';
import { FormTextField } from '../../components/form/FormTextField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { getTakenAt } from '../../domain/photos/exifDate';
import { formatCount } from '../../domain/text';
import { useFamilySession } from '../../hooks/useFamily';
import { useZone } from '../../hooks/useFamilyTime';
import { useSubmit } from '../../hooks/useSubmit';
import { MAX_PHOTO_COUNT, type PreparedPhoto } from '../../store/photos/preparePhotos';
import { spacing } from '../../theme';
import { PhotoPicker } from './PhotoPicker';
import { Thumbnail } from './Thumbnail';

const THUMBNAIL_SIZE = 72;

interface PhotoDraft extends PreparedPhoto {
  photoId: string;
  caption: string;
}

export function AddPhotosScreen(): ReactElement {
  const { scope, modules } = useFamilySession();
  const zone = useZone();
  const form = useForm<{ drafts: PhotoDraft[] }>({ defaultValues: { drafts: [] } });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'drafts' });

  const submit = useSubmit(form, async ({ drafts }) => {
    for (const { photoId: id, uri, caption, exifDate } of drafts) {
      const takenAt = getTakenAt(exifDate, zone);
      await modules.photoUploads.add(uri, { id, kind: 'album', caption: caption.trim(), takenAt });
    }
  });

  function addDrafts(photos: PreparedPhoto[]): void {
    const drafts = photos.map((photo) => ({ ...photo, photoId: scope.services.createId(), caption: '' }));
    append(drafts, { shouldFocus: false });
  }

  return (
    <FormSheet title="Add photos" subtitle={`Up to ${MAX_PHOTO_COUNT} at once.`} control={form.control}>
      {fields.length === 0 && (
        <EmptyState icon="camera-outline" text="Take a photo, or choose some from your library." />
      )}
      <PhotoPicker maxCount={MAX_PHOTO_COUNT - fields.length} onPick={addDrafts} />
      {fields.map(({ id, uri }, index) => (
        <Card key={id} style={styles.draft}>
          <Row gap="sm">
            <Thumbnail source={{ uri }} size={THUMBNAIL_SIZE} />
            <Column isFlexible>
              <FormTextField
                control={form.control}
                name={`drafts.${index}.caption`}
                label={`Caption ${index + 1}`}
                placeholder="Optional"
                limits={fieldLimits.uploadPhoto.caption}
                multiline
                returnKeyType="done"
                submitBehavior="blurAndSubmit"
              />
            </Column>
            <IconButton
              variant="plain"
              icon="trash-outline"
              label={`Remove photo ${index + 1}`}
              onPress={() => remove(index)}
            />
          </Row>
        </Card>
      ))}
      <AppText variant="detail" color="textSecondary" isCentered>
        Both parents and the children can see the album. Location details are removed from every photo.
      </AppText>
      {fields.length > 0 && (
        <SubmitButton
          control={form.control}
          title={`Share ${formatCount(fields.length, 'photo')}`}
          onPress={submit}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ draft: { padding: spacing.md, paddingRight: 0 } });
