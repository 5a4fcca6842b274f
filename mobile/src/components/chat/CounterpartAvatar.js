import { Avatar, IconDisc } from '../ui';

export function CounterpartAvatar({ conversation: { otherPerson }, size = 44 }) {
  if (otherPerson) return <Avatar person={otherPerson} size={size} />;
  return <IconDisc name="headset" size={size} />;
}
