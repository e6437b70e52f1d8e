import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { getErrorText } from '../../domain/wording/errorText';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useSession';
import type { PhotoSource } from '../../services/photos/PhotoService';
import { preparePhotos, type PhotoRefusal, type PreparedPhoto } from '../../store/photos/preparePhotos';

const denialTexts: Record<PhotoSource, string> = {
  camera:
    'Twinporch needs your camera to take a photo. Allow camera access in your phone’s settings, then try again.',
  library:
    'Twinporch needs access to your photos so you can choose one. Allow it in your phone’s settings, then try again.',
};

interface PhotoPickerProps {
  /** How many more photos may be added. At 0 the buttons are disabled. */
  maxCount: number;
  onPick(photos: PreparedPhoto[]): void;
}

/** The camera and library buttons, followed by the reason for each photo that was left out. */
export function PhotoPicker({ maxCount, onPick }: PhotoPickerProps): ReactElement {
  const services = useServices();
  const [attempt, setAttempt] = useState<{
    source: PhotoSource;
    isDenied?: boolean;
    refusals?: PhotoRefusal[];
  }>();
  const pick = useAction(async (source: PhotoSource) => {
    setAttempt({ source });
    const picked = await services.photos.pick(source, maxCount);
    if (picked === 'denied') return setAttempt({ source, isDenied: true });
    const { photos, refusals } = await preparePhotos(services.photos, picked, maxCount);
    setAttempt({ source, refusals });
    if (photos.length > 0) onPick(photos);
  });

  const renderButton = (source: PhotoSource, title: string, icon: 'camera' | 'images'): ReactElement => (
    <Button
      title={title}
      icon={icon}
      variant="secondary"
      isCompact
      isFlexible
      isDisabled={maxCount === 0}
      isBusy={pick.isBusy && attempt?.source === source}
      onPress={() => pick.run(source)}
    />
  );

  return (
    <>
      <Row isWrapping>
        {renderButton('camera', 'Camera', 'camera')}
        {renderButton('library', 'Library', 'images')}
      </Row>
      <Notice text={pick.errorText} />
      <Notice tone="warning" text={attempt?.isDenied ? denialTexts[attempt.source] : undefined}>
        <Button
          title="Open phone settings"
          variant="card"
          isCompact
          onPress={() => void services.openSystemSettings()}
        />
      </Notice>
      {attempt?.refusals?.map(({ name, code }, index) => (
        <Notice key={index} text={`${name} wasn’t added. ${getErrorText(code)}`} />
      ))}
    </>
  );
}
