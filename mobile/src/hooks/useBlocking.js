import { conversationKeys } from '../api/keys';
import { blockPerson, fetchBlockedPeople, unblockPerson } from '../api/safety';
import { confirm } from '../stores/question';
import { useAction } from './useAction';
import { usePagedQuery } from './usePagedQuery';

/** `block` asks first; `unblock` is an action. */
export function useBlocking(person) {
  const options = (success) => ({ refreshes: [conversationKeys.subject], success });
  const blocking = useAction(() => blockPerson(person.id), options(`${person.name} is blocked`));
  const unblock = useAction(() => unblockPerson(person.id), options(`${person.name} is unblocked`));

  async function block() {
    const agreed = await confirm({
      title: `Block ${person.name}?`,
      message:
        'Neither of you can send the other new messages or requests. A trip that is under way keeps its conversation until it ends.',
      confirmLabel: 'Block',
      destructive: true,
    });
    if (agreed) await blocking.run();
  }

  return { block, unblock };
}

export const useBlockedPeople = () =>
  usePagedQuery(conversationKeys.blockedPeople, fetchBlockedPeople);
