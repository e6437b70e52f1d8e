import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ParentAvatar } from '../../components/ParentAvatar';
import { Touchable } from '../../components/Touchable';
import { splitAtMatches } from '../../domain/messages/search';
import type { Message } from '../../domain/messages/thread';
import { usePeople } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { createThemedStyles, spacing } from '../../theme';

export function SearchResult({ message, search }: { message: Message; search: string }): ReactElement {
  const styles = useStyles();
  const navigation = useParentNavigation();
  const author = usePeople().getParent(message.authorId);
  const sentText = useFormatter().formatInstant(message.sentAt);
  const heading = [author.label, sentText, message.editedAt && 'edited'].filter(Boolean).join(' · ');
  return (
    <Touchable
      label={`${heading}: ${message.body}`}
      onPress={() => navigation.navigate('MessageDay', { messageId: message.id, sentAt: message.sentAt })}
    >
      <Card style={styles.card}>
        <Row gap="sm">
          <ParentAvatar parent={author} size="small" />
          <Row isFlexible>
            <AppText variant="detailStrong" color="textSecondary">
              {heading}
            </AppText>
          </Row>
          {message.attachment && <Icon name="attach" size={18} />}
          <Icon name="chevron-forward" size={18} />
        </Row>
        <AppText>
          {splitAtMatches(message.body, search).map(({ text, isMatch }, index) =>
            isMatch ? (
              <AppText key={index} variant="rowTitle" color="warning" style={styles.match}>
                {text}
              </AppText>
            ) : (
              text
            ),
          )}
        </AppText>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm },
  match: { backgroundColor: colors.tones.warning.surface },
}));
