import { useNavigation } from '@react-navigation/native';
import { formatPrice } from '@towfolk/domain/format';
import { COVERAGE_TIERS, meetsCoverage } from '@towfolk/domain/pricing';
import { Card, Column, LimitedFontScale, ListRow, Row, Text } from '../../../components/ui';
import { useStyles } from '../CheckoutScreen.styles';

const TITLE = 'Damage coverage';

function describeCoverage(tier, minimumTier) {
  const { capCents } = COVERAGE_TIERS[tier];
  if (!capCents) return 'You pay for any damage';
  const cover = `Covers up to ${formatPrice(capCents)}`;
  const minimum = COVERAGE_TIERS[minimumTier];
  return minimum.capCents ? `${cover}. The host asks for at least ${minimum.name}.` : cover;
}

function TierOption({ tier, selected, disabled, onPress }) {
  const styles = useStyles();
  const { name, dayCents } = COVERAGE_TIERS[tier];
  const price = dayCents ? `${formatPrice(dayCents)}/day` : formatPrice(0);
  return (
    <Card
      {...{ selected, disabled, onPress }}
      role="radio"
      aria-checked={selected}
      gap={null}
      style={[styles.tier, disabled && styles.unavailableTier]}
    >
      <Text variant="label" color={disabled ? 'muted' : 'text'}>
        {name}
      </Text>
      <Text
        variant={selected ? 'label' : 'caption'}
        color={selected ? 'brandText' : 'muted'}
        center
      >
        {disabled ? 'Not offered' : price}
      </Text>
    </Card>
  );
}

export function CoverageRow({ checkout: { listing, choices, changeChoices } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Column>
      <ListRow
        icon="shield-checkmark-outline"
        title={TITLE}
        detail={describeCoverage(choices.coverageTier, listing.minCoverageTier)}
        accessibilityHint="Explains coverage"
        onPress={() => navigation.navigate('HelpArticle', { slug: 'coverage' })}
      />
      <Row role="radiogroup" aria-label={TITLE} align="stretch" style={styles.rowContent}>
        <LimitedFontScale>
          {Object.keys(COVERAGE_TIERS).map((tier) => (
            <TierOption
              key={tier}
              tier={tier}
              selected={tier === choices.coverageTier}
              disabled={!meetsCoverage(tier, listing.minCoverageTier)}
              onPress={() => changeChoices({ coverageTier: tier })}
            />
          ))}
        </LimitedFontScale>
      </Row>
    </Column>
  );
}
