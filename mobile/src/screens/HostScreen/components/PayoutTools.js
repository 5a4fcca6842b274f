import { useNavigation } from '@react-navigation/native';
import { Button, Row } from '../../../components/ui';
import { useStatement } from '../../../hooks/useStatement';

export function PayoutTools({ summary: { payoutMonths } }) {
  const navigation = useNavigation();
  const statement = useStatement(payoutMonths);
  return (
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
  );
}
