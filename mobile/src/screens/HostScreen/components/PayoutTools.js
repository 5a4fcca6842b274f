import { useNavigation } from '@react-navigation/native';
import { PayoutFailureNotice } from '../../../components/hosting/PayoutFailureNotice';
import { Button, Row } from '../../../components/ui';
import { useStatement } from '../../../hooks/useStatement';
import { YearTotal } from './TotalCards';

export function PayoutTools({ summary: { today, yearPaidCents, payoutMonths, payoutFailure } }) {
  const navigation = useNavigation();
  const statement = useStatement(payoutMonths);
  return (
    <>
      <PayoutFailureNotice failure={payoutFailure} />
      {payoutMonths && <YearTotal today={today} paidCents={yearPaidCents} />}
      <Row spread wrap>
        <Button
          kind="link"
          compact
          icon="wallet-outline"
          title="Payout account"
          onPress={() => navigation.navigate('PayoutAccount')}
        />
        {payoutMonths && (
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
