import { useNavigation, useRoute } from '@react-navigation/native';
import { dayField } from '@towfolk/domain/input';

const readDay = (param) => dayField.safeParse(param).data;

/** Like useState for the picked dates, kept in the route so that they outlast a reload. */
export function useDatesInRoute() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const startDate = readDay(params?.startDate);
  return [
    startDate ? { startDate, endDate: readDay(params.endDate) } : null,
    (picked) => navigation.replaceParams({ listingId: params.listingId, ...picked }),
  ];
}
