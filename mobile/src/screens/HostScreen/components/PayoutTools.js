import { useNavigation } from '@react-navigation/native';
import { PayoutFailureNotice } from '../../../components/hosting/PayoutFailureNotice';
import { Button, Row } from '../../../components/ui';
import { useStatement } from '../../../hooks/useStatement';
import { EarningsCard } from './EarningsCard';
import { YearTotal } from './TotalCards';

export function PayoutTools({ summary, children }) {
  const { today, yearPaidCents, payoutMonths, statementMonths, payoutFailure } = summary;
  const navigation = useNavigation();
  const statement = useStatement(statementMonths);
  return (
    <>
      <PayoutFailureNotice failure={payoutFailure} />
      {children}
      {payoutMonths && <YearTotal today={today} paidCents={yearPaidCents} />}
      <Row spread wrap>
        <Button
          kind="link"
          compact
          icon="wallet-outline"
          title="Payout account"
          onPress={() => navigation.navigate('PayoutAccount')}
        />
        {statementMonths && (
          <Button
            kind="link"
            compact
            icon="download-outline"
            title="Statement"
            busy={statement.busy}
            onPress={statement.request}
          />
        )}
      </Row>
    </>
  );
}

export const PayoutOverview = ({ summary }) => (
  <PayoutTools summary={summary}>
    <EarningsCard summary={summary} />
  </PayoutTools>
);
