import { MAX_QUESTION_LENGTH } from '@towfolk/domain/help';
import { countCharacters } from '@towfolk/domain/input';
import { useState } from 'react';
import { MessageInput } from '../../../components/chat/MessageInput';
import { FieldFrame } from '../../../components/form';
import { IconButton, Row } from '../../../components/ui';

export function QuestionBox({ onAsk }) {
  const [typed, setTyped] = useState('');
  const question = typed.trim();
  const tooLong = countCharacters(question) > MAX_QUESTION_LENGTH;
  const ready = question !== '' && !tooLong;

  function send() {
    if (!ready) return;
    onAsk(question);
    setTyped('');
  }

  return (
    <FieldFrame error={tooLong && `Ask in ${MAX_QUESTION_LENGTH} characters or fewer.`}>
      <Row>
        <MessageInput
          aria-label="Your question"
          placeholder="Ask a question"
          returnKeyType="send"
          blurOnSubmit={false}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={send}
        />
        <IconButton icon="arrow-up" kind="primary" label="Send" disabled={!ready} onPress={send} />
      </Row>
    </FieldFrame>
  );
}
