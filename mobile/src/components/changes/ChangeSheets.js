import { formatDue, FREE_CANCEL_HOURS } from '@towfolk/domain/trips';
import { useChangeProposal } from '../../hooks/useChangeProposal';
import { SubmitFooter } from '../form';
import { Loaded, Sheet } from '../layout';
import { PaymentSheet } from '../payments/PaymentSheet';
import { PriceLines } from '../trips/PriceLines';
import { Button, Column, IconLine, Notice, Row, Text } from '../ui';
import { ExtensionChoices } from './ExtensionChoices';
import {
  describeAvailability,
  describeProposalPayment,
  formatProposalAction,
} from './proposalWording';
import { StayEditor } from './StayEditor';

const pickDates = ({ startDate, endDate }) => ({ startDate, endDate });

function ExtensionOffer({ booking, options, proposal: { quote, selectExtension, selectStay } }) {
  const { extensions } = options;
  return (
    <Column gap="sm">
      <Text color="muted">{describeAvailability(options)}</Text>
      {extensions.length > 0 && (
        <ExtensionChoices
          booking={booking}
          extensions={extensions}
          value={quote?.endDate}
          onChange={selectExtension}
        />
      )}
      {quote && quote.returnTime !== booking.returnTime && (
        <IconLine icon="time-outline">{`Due back ${formatDue({ ...booking, ...quote })}.`}</IconLine>
      )}
      <Row>
        <Button
          kind="link"
          compact
          title="Another date or time"
          onPress={() => selectStay(pickDates(quote ?? booking))}
        />
      </Row>
    </Column>
  );
}

function QuoteDetails({ booking, quote }) {
  const isLateMove = quote.isLate && quote.startsAt !== booking.startsAt && !booking.lateFeeWaived;
  return (
    <>
      {quote.lineItems.length > 0 && <PriceLines price={quote} />}
      {isLateMove && (
        <Notice
          tone="brand"
          icon="time"
          title={`Pickup is within ${FREE_CANCEL_HOURS} hours`}
          message="If you cancel after moving this trip, the host keeps half the rent."
        />
      )}
    </>
  );
}

function ChangeSheet({ booking, open, onClose, title, initialStay }) {
  const proposal = useChangeProposal(booking, { isOpen: open, initialStay, onSent: onClose });
  const { quote, stay, quoteError, payment, isSent } = proposal;
  // The payment sheet takes this one's place, and closing it comes back to the same draft.
  const isVisible = open && !isSent && !payment.isSheetOpen;
  const footer = (
    <SubmitFooter
      title={formatProposalAction(booking, quote)}
      note={quote && describeProposalPayment(booking, quote, payment.card)}
      disabledReason={(!quote || quote.isUnchanged) && 'Choose a new date or time.'}
      busy={proposal.busy}
      onPress={proposal.submit}
    />
  );
  return (
    <>
      <Sheet open={isVisible} onClose={onClose} title={title} footer={footer}>
        <Loaded query={proposal.optionsQuery} skeleton={[24, 88, 120]}>
          {(options) =>
            stay ? (
              <StayEditor
                booking={booking}
                calendar={options.calendar}
                stay={stay}
                slots={proposal.slots}
                onChange={proposal.selectStay}
              />
            ) : (
              <ExtensionOffer booking={booking} options={options} proposal={proposal} />
            )
          }
        </Loaded>
        {quoteError && <Notice tone="bad" message={quoteError.message} />}
        {quote && <QuoteDetails booking={booking} quote={quote} />}
      </Sheet>
      {quote?.differenceCents > 0 && (
        <PaymentSheet
          payment={payment}
          amountCents={quote.differenceCents}
          actionTitle={quote.isInstant ? 'Pay and extend' : 'Send request'}
          note={describeProposalPayment(booking, quote, payment.card)}
        />
      )}
    </>
  );
}

export const ExtendTripSheet = (props) => <ChangeSheet {...props} title="Keep it longer" />;

export const ChangeDatesSheet = (props) => (
  <ChangeSheet {...props} title="Change dates or times" initialStay={pickDates(props.booking)} />
);
