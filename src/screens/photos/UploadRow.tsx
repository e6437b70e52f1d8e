import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { getErrorText } from '../../domain/wording/errorText';
import { useFamilySession } from '../../hooks/useFamily';
import type { Upload } from '../../store/photos/upload';
import { spacing } from '../../theme';
import { Thumbnail } from './Thumbnail';

const RETRY_TEXT = 'Not sent — tap to retry';
const THUMBNAIL_SIZE = 56;

/** A queued photo or receipt with its progress, or its failure and a retry. It goes in a `RowGroup`. */
export function UploadRow({ upload }: { upload: Upload }): ReactElement {
  const { photoUploads } = useFamilySession().modules;
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, uri, kind, caption, status, sentFraction, refusalCode } = upload;
  const source = useMemo(() => ({ uri }), [uri]);
  const title = caption || (kind === 'receipt' ? 'Receipt' : 'Photo');
  const reason = refusalCode && getErrorText(refusalCode);

  const renderContent = (details: ReactElement): ReactElement => (
    <Row isFlexible style={styles.row}>
      <Thumbnail source={source} size={THUMBNAIL_SIZE} />
      <Column gap="xs" isFlexible>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        {details}
      </Column>
    </Row>
  );

  if (status !== 'failed')
    return (
      <Row>
        {renderContent(
          <>
            <ProgressBar label={`Sending ${title}`} fraction={sentFraction} />
            <AppText variant="detail" color="textSecondary">
              {status === 'waiting' ? 'Waiting…' : `Sending… ${Math.round(sentFraction * 100)}%`}
            </AppText>
          </>,
        )}
      </Row>
    );

  return (
    <Row gap="xs">
      <Touchable
        label={[title, RETRY_TEXT, reason].filter(Boolean).join(', ')}
        onPress={() => photoUploads.retry(id)}
        style={styles.retry}
      >
        {renderContent(
          <>
            <AppText variant="detailStrong" color="danger">
              {RETRY_TEXT}
            </AppText>
            {reason ? (
              <AppText variant="detail" color="textSecondary">
                {reason}
              </AppText>
            ) : null}
          </>,
        )}
      </Touchable>
      {(kind === 'album' || reason) && (
        <IconButton
          variant="plain"
          icon="close"
          label={`Discard ${title}`}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title="Discard this photo?"
        message="It won’t be sent. A photo taken in Twinporch isn’t saved anywhere else."
        confirmTitle="Discard"
        onConfirm={() => photoUploads.remove(id)}
        onClose={() => setIsConfirming(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  retry: { flex: 1, flexDirection: 'row' },
});
