import { answerQuestion, useQuestion } from '../../stores/question';
import { Button, ListRow, RowGroup, Text } from '../ui';
import { Sheet } from './Sheet';

/** Shows what `confirm` and `choose` ask. */
export function QuestionSheet() {
  const { question, open, serial } = useQuestion();
  if (!question) return null;
  const {
    title,
    message,
    content,
    options,
    confirmLabel,
    cancelLabel = 'Not now',
    destructive,
  } = question;
  // A sheet that is still closing must not answer the next question.
  const dismiss = () => useQuestion.getState().serial === serial && answerQuestion(undefined);
  const buttons = confirmLabel && (
    <>
      <Button
        title={confirmLabel}
        kind={destructive ? 'danger' : 'primary'}
        onPress={() => answerQuestion(true)}
      />
      <Button title={cancelLabel} kind="secondary" onPress={dismiss} />
    </>
  );
  return (
    <Sheet key={serial} open={open} onClose={dismiss} title={title} footer={buttons}>
      {message ? <Text color="muted">{message}</Text> : null}
      {content}
      {options && (
        <RowGroup>
          {options.map(({ value, label, ...row }) => (
            <ListRow
              key={value}
              title={label}
              trailing={null}
              onPress={() => answerQuestion(value)}
              {...row}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
