import { useOnline } from '../../hooks/useOnline';
import { Button, Text } from '../ui';

/**
 * A screen's main button for a server request, with an optional `note` below it. While offline, or
 * while `disabledReason` is set, the button is disabled and the reason replaces the note.
 */
export function SubmitFooter({ note, disabledReason, ...buttonProps }) {
  const reason = useOnline() ? disabledReason : 'This needs a connection.';
  const caption = reason || note;
  return (
    <>
      <Button disabled={Boolean(reason)} {...buttonProps} />
      {caption ? (
        <Text variant="caption" color="muted" center>
          {caption}
        </Text>
      ) : null}
    </>
  );
}
