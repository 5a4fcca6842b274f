import { Button, Group, Paper, Text, Textarea } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { IconCircleCheck, IconSend } from '@tabler/icons-react';
import { agentName } from '@towfolk/domain/staff';
import { useLocation, useNavigate } from 'react-router';
import { answerTicket, closeTicket, reopenTicket } from '../../api/tickets';
import { useAction } from '../../hooks/useAction';
import { useDraft } from '../../stores/drafts';
import { useSession } from '../../stores/session';
import classes from './Ticket.module.css';

/** `seenSeq` is the last message on screen. */
export function Composer({ ticket: { id, number, person, assignee }, seenSeq }) {
  const navigate = useNavigate();
  const { search } = useLocation();
  const { email: me } = useSession();
  const [draft, write] = useDraft(id);
  const hasText = Boolean(draft.text.trim());
  const answer = useAction(() => answerTicket(id, { ...draft, seenSeq }), {
    onDone: () => write(''),
    onError: null,
  });
  const close = useAction(() => closeTicket(id, { seenSeq, ...(hasText && { reply: draft }) }), {
    done: `Ticket #${number} is closed.`,
    onDone() {
      write('');
      navigate({ pathname: '/tickets', search });
    },
  });
  const send = () => hasText && !answer.isPending && answer.mutate();

  return (
    <Paper withBorder className={classes.composer}>
      <Textarea
        variant="unstyled"
        radius={0}
        px={6}
        label={`Reply to ${person.name}`}
        description={assignee && assignee !== me && `${agentName(assignee)} holds this ticket.`}
        placeholder="Ctrl+Enter or ⌘+Enter sends"
        minRows={2}
        maxRows={10}
        value={draft.text}
        readOnly={answer.isPending || close.isPending}
        error={answer.error?.message}
        withErrorStyles={false}
        onChange={({ target }) => write(target.value)}
        onKeyDown={getHotkeyHandler([['mod+Enter', send]])}
      />
      <Group justify="space-between" mt="xs">
        <Button
          variant="default"
          leftSection={<IconCircleCheck size={18} />}
          loading={close.isPending}
          onClick={() => close.mutate()}
        >
          {hasText ? 'Send and close ticket' : 'Close ticket'}
        </Button>
        <Button
          leftSection={<IconSend size={18} />}
          disabled={!hasText}
          loading={answer.isPending}
          onClick={send}
        >
          Send
        </Button>
      </Group>
    </Paper>
  );
}

export function ClosedNotice({ ticket: { id, person } }) {
  const reopen = useAction(() => reopenTicket(id));
  return (
    <Paper withBorder className={classes.composer}>
      <Group justify="space-between" wrap="nowrap" pl={6}>
        <Text c="dimmed">
          {person.deleted
            ? 'Closed. This person has deleted their account.'
            : `Closed. It reopens if ${person.name} writes again.`}
        </Text>
        <Button
          variant="default"
          flex="none"
          disabled={person.deleted}
          loading={reopen.isPending}
          onClick={() => reopen.mutate()}
        >
          Reopen
        </Button>
      </Group>
    </Paper>
  );
}
