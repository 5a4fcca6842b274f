import { ScrollView, View } from 'react-native';
import { MessageInput } from '../../../components/chat/MessageInput';
import { Footer } from '../../../components/layout';
import { Chip, Icon, IconButton, IconLine, Picture, Row, Tappable } from '../../../components/ui';
import { useComposer } from '../../../hooks/useComposer';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useStyles } from '../ConversationScreen.styles';

function Strip({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

function Attachment({ photo, number, onRemove }) {
  const styles = useStyles();
  return (
    <View>
      <Picture uri={photo.uri} style={styles.attachment} />
      <Tappable label={`Remove photo ${number}`} onPress={onRemove} style={styles.removeAttachment}>
        <View style={styles.removeMark}>
          <Icon name="close" size={16} color="onScrim" />
        </View>
      </Tappable>
    </View>
  );
}

function Caution({ problem, willBeMasked }) {
  if (!problem && !willBeMasked) return null;
  return (
    <Row role="alert">
      <IconLine
        icon={problem ? 'alert-circle' : 'eye-off-outline'}
        color={problem ? 'bad' : 'muted'}
      >
        {problem ?? 'Contact details will be hidden in this message.'}
      </IconLine>
    </Row>
  );
}

/** Each of `suggestions` is a chip that fills the empty draft. */
export function Composer({ conversation, suggestions }) {
  const styles = useStyles();
  const composer = useComposer(conversation);
  const { draft, setDraft, photos } = composer;
  useLeaveGuard(photos.length > 0);
  return (
    <Footer>
      {suggestions.length > 0 && !draft && photos.length === 0 && (
        <Strip>
          {suggestions.map((text) => (
            <Chip key={text} title={text} onPress={() => setDraft(text)} />
          ))}
        </Strip>
      )}
      {photos.length > 0 && (
        <Strip>
          {photos.map((photo, index) => (
            <Attachment
              key={photo.uri}
              photo={photo}
              number={index + 1}
              onRemove={() => composer.removePhoto(photo)}
            />
          ))}
        </Strip>
      )}
      <Caution {...composer} />
      <Row align="flex-end" style={styles.composer}>
        <IconButton
          kind="secondary"
          icon="camera-outline"
          label="Add photos"
          disabled={!composer.canAttach}
          busy={composer.attach.busy}
          onPress={composer.attach.run}
        />
        <MessageInput
          multiline
          aria-label="Message"
          placeholder="Write a message"
          value={draft}
          onChangeText={setDraft}
        />
        <IconButton
          kind="primary"
          icon="arrow-up"
          label="Send"
          disabled={!composer.canSend}
          onPress={composer.send}
        />
      </Row>
    </Footer>
  );
}
