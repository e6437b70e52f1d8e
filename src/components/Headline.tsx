import type { ReactElement } from 'react';
import { AppText } from './AppText';

const MAX_LARGE_TEXT_LENGTH = 48;

/** The main sentence of a coloured card. Many long names make it smaller, so it does not fill the screen. */
export function Headline({ text }: { text: string }): ReactElement {
  return (
    <AppText variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'rowTitle' : 'heading'} color="onDark">
      {text}
    </AppText>
  );
}
