import { Group, Stack, Text } from '@mantine/core';
import { IconCircleCheck } from '@tabler/icons-react';
import { useQuery } from '@tanstack/react-query';
import { REPORT_REASONS, REPORT_RETENTION_DAYS } from '@towfolk/domain/chat';
import { formatMoment } from '@towfolk/domain/format';
import { agentName } from '@towfolk/domain/staff';
import { useNavigate } from 'react-router';
import { listingQuery } from '../../api/listings';
import { closeReport, reportMessagesQuery, reportQuery } from '../../api/reports';
import { ReasonDialog } from '../../components/form/ReasonDialog';
import { Columns, Heading, Loaded, Page, RowsSkeleton } from '../../components/layout';
import { PhotoGrid } from '../../components/photos/PhotoRow';
import { FetchedListingBadge, ReportBadge } from '../../components/records/badges';
import { ReportsPanel } from '../../components/records/CasePanels';
import { ListingContent } from '../../components/records/ListingContent';
import { MessageButton } from '../../components/records/MessageButton';
import { PersonLink } from '../../components/records/people';
import { PersonPanel } from '../../components/records/PersonPanel';
import { SuspensionButton, TakedownButton } from '../../components/records/sanctions';
import { ListingLink } from '../../components/records/trailers';
import { ConversationPanel } from '../../components/thread/ConversationPanel';
import { Panel, Quote } from '../../components/ui';

const USUAL_OUTCOMES = {
  'Nothing wrong': 'Nothing here breaks our terms.',
  Warned: 'Warned them in a ticket.',
  'Taken down': 'Took the listing down.',
  Suspended: 'Suspended the account.',
};

function CloseButton({ id }) {
  const navigate = useNavigate();
  return (
    <ReasonDialog
      label="Close report"
      icon={IconCircleCheck}
      button={{ variant: 'filled' }}
      title="Close this report?"
      explanation="The person who sent it hears that we looked into it, but not what we did."
      readers="Only staff see this."
      usualReasons={USUAL_OUTCOMES}
      confirm="Close the report"
      save={(outcome) => closeReport(id, outcome)}
      done="The report is closed."
      onDone={() => navigate('/reports')}
    />
  );
}

const Complaint = ({ report: { reporter, details, resolvedAt, resolvedBy, resolution } }) => (
  <Panel title="Reported by">
    <Group justify="space-between" wrap="nowrap">
      <PersonLink person={reporter} />
      <MessageButton person={reporter} />
    </Group>
    {details && <Quote>{details}</Quote>}
    {resolvedAt && (
      <Quote by={`Closed by ${agentName(resolvedBy)} on ${formatMoment(resolvedAt)}`}>
        {resolution}
      </Quote>
    )}
  </Panel>
);

const CurrentListingContent = ({ id }) => (
  <Loaded query={useQuery(listingQuery(id))} skeleton={<RowsSkeleton />}>
    {(listing) => <ListingContent listing={listing} />}
  </Loaded>
);

const ReportedListing = ({ report: { listing, snapshot } }) => (
  <Panel title="Reported listing" aside={<FetchedListingBadge listingId={listing.id} />}>
    <Group justify="space-between" wrap="nowrap">
      <ListingLink listing={listing} />
      <TakedownButton listingId={listing.id} />
    </Group>
    {snapshot ? (
      <>
        <Text fw={600}>As reported: {snapshot.listing.title}</Text>
        <ListingContent listing={snapshot.listing} />
      </>
    ) : (
      <CurrentListingContent id={listing.id} />
    )}
  </Panel>
);

const ProfileSnapshot = ({ snapshot: { name, photo } }) => (
  <Panel title="Profile as reported">
    <Text fw={600}>{name}</Text>
    {photo && <PhotoGrid title={name} photos={[photo]} columns={3} />}
    <Text size="sm" c="dimmed">
      What was reported stays here until {REPORT_RETENTION_DAYS} days after the report is closed.
    </Text>
  </Panel>
);

const ReportedPerson = ({ report: { person, listing, snapshot } }) => (
  <>
    <PersonPanel title={listing ? 'Its host' : 'Reported person'} person={person}>
      <Stack gap="xs">
        <MessageButton person={person} />
        <SuspensionButton personId={person.id} />
      </Stack>
    </PersonPanel>
    {snapshot?.name && <ProfileSnapshot snapshot={snapshot} />}
    <ReportsPanel title="All reports about them" filter={{ subjectId: person.id }} />
  </>
);

export const Report = ({ id }) => (
  <Page title="Reports">
    <Loaded query={useQuery(reportQuery(id))}>
      {(report) => (
        <>
          <Heading
            title={REPORT_REASONS[report.reason].label}
            badges={<ReportBadge report={report} />}
            subtitle={`Reported ${formatMoment(report.createdAt)}`}
          >
            {!report.resolvedAt && <CloseButton id={id} />}
          </Heading>
          <Columns side={<ReportedPerson report={report} />}>
            <Complaint report={report} />
            {report.listing && <ReportedListing report={report} />}
            {report.conversationId && (
              <ConversationPanel
                messagesQuery={reportMessagesQuery(id)}
                people={[report.person, report.reporter]}
              />
            )}
          </Columns>
        </>
      )}
    </Loaded>
  </Page>
);
