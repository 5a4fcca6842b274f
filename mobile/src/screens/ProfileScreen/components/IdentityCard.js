import { useNavigation } from '@react-navigation/native';
import { formatNumber } from '@towfolk/domain/format';
import { formatJoinYear } from '../../../components/account/formatJoinYear';
import {
  Avatar,
  Card,
  Column,
  Divider,
  Icon,
  IconLine,
  LimitedFontScale,
  Row,
  Text,
} from '../../../components/ui';
import { useStyles } from '../ProfileScreen.styles';

const getStatistics = ({ tripCount, ratingAvg, ratingCount }) => [
  { value: formatNumber(tripCount), label: tripCount === 1 ? 'Trip' : 'Trips' },
  { value: ratingCount ? ratingAvg.toFixed(1) : 'New', label: 'Rating' },
  { value: formatNumber(ratingCount), label: ratingCount === 1 ? 'Review' : 'Reviews' },
];

export function IdentityCard({ viewer }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card gap="lg" onPress={() => navigation.navigate('PersonalDetails')}>
      <Row gap="lg">
        <Avatar person={viewer} size={68} />
        <Column grow gap="xxs">
          <Text variant="header" numberOfLines={2}>
            {viewer.name}
          </Text>
          <Text variant="caption" color="muted">
            {formatJoinYear(viewer)}
          </Text>
          {viewer.verified && (
            <IconLine icon="shield-checkmark" color="good">
              ID verified
            </IconLine>
          )}
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
      <Divider />
      <LimitedFontScale>
        <Row gap={null}>
          {getStatistics(viewer).map(({ value, label }, index) => (
            <Column key={label} grow align="center" style={index > 0 && styles.laterFigure}>
              <Text variant="header">{value}</Text>
              <Text variant="caption" color="muted">
                {label}
              </Text>
            </Column>
          ))}
        </Row>
      </LimitedFontScale>
    </Card>
  );
}
