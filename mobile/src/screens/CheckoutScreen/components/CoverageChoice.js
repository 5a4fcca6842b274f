import { useNavigation } from '@react-navigation/native';
import { formatPrice } from '@towfolk/domain/format';
import { COVERAGE_TIERS, meetsCoverage } from '@towfolk/domain/pricing';
import { CardChoice } from '../../../components/form';
import { Button, Section } from '../../../components/ui';
import { useStyles } from '../CheckoutScreen.styles';

export function CoverageChoice({ minimum, value, onChange }) {
  const navigation = useNavigation();
  const options = Object.entries(COVERAGE_TIERS).map(([tier, { name, dayCents, capCents }]) => {
    const disabled = !meetsCoverage(tier, minimum);
    const cover = capCents ? `Covers up to ${formatPrice(capCents)}` : 'You pay for any damage';
    return {
      value: tier,
      label: name,
      detail: disabled ? `The host asks for ${COVERAGE_TIERS[minimum].name} coverage` : cover,
      trailing: dayCents ? `${formatPrice(dayCents)}/day` : formatPrice(0),
      disabled,
    };
  });
  const explain = () => navigation.navigate('HelpArticle', { slug: 'coverage' });
  return (
    <Section
      title="Damage coverage"
      action={
        <Button
          kind="link"
          compact
          title="Details"
          label="Details of coverage"
          onPress={explain}
          style={useStyles().sectionLink}
        />
      }
    >
      <CardChoice options={options} value={value} onChange={onChange} />
    </Section>
  );
}
