import { useNavigation, useRoute } from '@react-navigation/native';
import { meetsCoverage } from '@towfolk/domain/pricing';
import { tripRequestSchema } from '@towfolk/domain/trips';
import { useState } from 'react';
import { useTowVehicle } from '../stores/towVehicle';
import { useLeaveGuard } from './useLeaveGuard';
import { useSchemaForm } from './useSchemaForm';
import { useStayOffer } from './useStayOffer';

const staySchema = tripRequestSchema.pick({ startDate: true, endDate: true });
const noteSchema = tripRequestSchema.pick({ note: true });

/** Back then leads to Trips, and not to a trailer page that offers the same request again. */
function resetStackToTrip(navigation, bookingId) {
  const tabsRoute = navigation.getState().routes.find(({ name }) => name === 'Tabs');
  navigation.reset({
    index: 1,
    routes: [
      { ...tabsRoute, name: 'Tabs', params: { screen: 'Trips' } },
      { name: 'Trip', params: { bookingId } },
    ],
  });
}

/** The renter's choices and their price. The dates live in the route, so they survive sign-in. */
export function useCheckout({ listing, calendar, send }) {
  const navigation = useNavigation();
  const stay = staySchema.safeParse(useRoute().params).data ?? null;
  const [sheet, setSheet] = useState(stay ? null : 'dates');
  const [chosenTier, chooseTier] = useState('none');
  const [sharesVehicle, setSharesVehicle] = useState(true);
  const vehicle = useTowVehicle();
  const noteForm = useSchemaForm(noteSchema, {
    defaultValues: { note: '' },
    save: () => setSheet('payment'),
  });
  const allowLeaving = useLeaveGuard(noteForm.formState.isDirty);

  const { minCoverageTier } = listing;
  const coverageTier = meetsCoverage(chosenTier, minCoverageTier) ? chosenTier : minCoverageTier;
  const { blocked } = calendar;
  const {
    today,
    problem,
    price: quote,
  } = useStayOffer({ listing, blocked, picked: stay, coverageTier });

  return {
    ...{ today, stay, problem, quote, coverageTier, chooseTier, noteForm, sheet, setSheet },
    ...{ vehicle, sharesVehicle, setSharesVehicle },
    changeStay: (dates) => navigation.setParams(dates),
    pay: (card) =>
      send({
        ...stay,
        card,
        coverageTier,
        totalCents: quote.totalCents,
        note: noteForm.getValues('note'),
        towVehicle: sharesVehicle ? vehicle : null,
      }),
    showTrip(bookingId) {
      allowLeaving();
      setSheet(null);
      resetStackToTrip(navigation, bookingId);
    },
  };
}
