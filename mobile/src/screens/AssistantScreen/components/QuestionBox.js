import { MAX_QUESTION_LENGTH } from '@towfolk/domain/help';
import { useState } from 'react';
import { TextBox } from '../../../components/form';
import { IconButton, Row } from '../../../components/ui';

export function QuestionBox({ onAsk }) {
  const [typed, setTyped] = useState('');
  const question = typed.trim();
  const tooLong = question.length > MAX_QUESTION_LENGTH;
  const ready = question !== '' && !tooLong;

  function send() {
    if (!ready) return;
    onAsk(question);
    setTyped('');
  }

  return (
    <Row>
      <TextBox
        grow
        aria-label="Your question"
        placeholder="Ask a question"
        returnKeyType="send"
        blurOnSubmit={false}
        value={typed}
        onChange={setTyped}
        onSubmitEditing={send}
        limit={tooLong ? MAX_QUESTION_LENGTH : undefined}
        error={tooLong ? 'Ask it in fewer words.' : undefined}
      />
      <IconButton icon="arrow-up" kind="primary" label="Send" disabled={!ready} onPress={send} />
    </Row>
  );
}
