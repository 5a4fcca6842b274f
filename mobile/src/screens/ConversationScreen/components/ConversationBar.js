import { useState } from 'react';
import { CounterpartAvatar } from '../../../components/chat/CounterpartAvatar';
import { BackButton } from '../../../components/layout';
import { ReportSheet } from '../../../components/safety/ReportSheet';
import { Column, IconButton, IconLine, Row, Text } from '../../../components/ui';
import { useBlocking } from '../../../hooks/useBlocking';
import { counterpartName } from '../../../services/messages';
import { choose } from '../../../stores/question';
import { useStyles } from '../ConversationScreen.styles';

function SafetyMenu({ conversation: { id, otherPerson, blockedByViewer } }) {
  const [reporting, setReporting] = useState(false);
  const { block, unblock } = useBlocking(otherPerson);

  async function openMenu() {
    const chosen = await choose({
      title: otherPerson.name,
      options: [
        { value: 'report', label: 'Report', icon: 'flag-outline' },
        blockedByViewer
          ? { value: 'unblock', label: 'Unblock', icon: 'lock-open-outline' }
          : { value: 'block', label: 'Block', icon: 'hand-left-outline', destructive: true },
      ],
    });
    const actions = { report: () => setReporting(true), block, unblock: unblock.run };
    await actions[chosen]?.();
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Report or block" onPress={openMenu} />
      <ReportSheet
        open={reporting}
        onClose={() => setReporting(false)}
        personId={otherPerson.id}
        conversationId={id}
      />
    </>
  );
}

function Standing({ conversation: { otherPerson, role, subject } }) {
  const otherRole = role === 'owner' ? 'Renter' : 'Host';
  if (otherPerson?.verified) {
    return (
      <IconLine icon="shield-checkmark" iconColor="good">{`${otherRole} · ID verified`}</IconLine>
    );
  }
  return (
    <Text variant="caption" color="muted" numberOfLines={1}>
      {otherPerson ? otherRole : subject}
    </Text>
  );
}

export function ConversationBar({ conversation }) {
  return (
    <Row style={useStyles().bar}>
      <BackButton />
      <CounterpartAvatar conversation={conversation} size={38} />
      <Column grow>
        <Text variant="section" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {counterpartName(conversation)}
        </Text>
        <Standing conversation={conversation} />
      </Column>
      {conversation.otherPerson && <SafetyMenu conversation={conversation} />}
    </Row>
  );
}
