import { useEffect, useState, type ReactElement } from 'react';
import { useServices } from '../../../hooks/useSession';
import { ChildButton, type ChildButtonProps } from '../ChildButton';

interface ReadAloudButtonProps extends Pick<ChildButtonProps, 'label' | 'surface'> {
  text: string;
}

export function ReadAloudButton({ text, label, surface = 'card' }: ReadAloudButtonProps): ReactElement {
  const { speech } = useServices();
  const [isSpeaking, setIsSpeaking] = useState(false);
  useEffect(() => () => speech.stop(), [speech]);

  function speak(): void {
    const finish = (): void => setIsSpeaking(false);
    setIsSpeaking(true);
    speech.speak(text).then(finish, finish);
  }

  return isSpeaking ? (
    <ChildButton icon="stop" label="Stop reading" surface={surface} onPress={speech.stop} />
  ) : (
    <ChildButton icon="volume-high" label={label} surface={surface} onPress={speak} />
  );
}
