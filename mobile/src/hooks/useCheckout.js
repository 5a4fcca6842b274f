import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, useRoute } from '@react-navigation/native';
import { meetsCoverage } from '@towfolk/domain/pricing';
import { tripRequestSchema } from '@towfolk/domain/trips';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { bookingKeys, listingKeys } from '../api/keys';
import { refresh } from '../api/queryClient';
import { useTowVehicle } from '../stores/towVehicle';
import { useDeliveryChoice } from './useDeliveryChoice';
import { useLeaveGuard } from './useLeaveGuard';
import { usePayment } from './usePayment';
import { useStayOffer } from './useStayOffer';

const staySchema = tripRequestSchema.pick({ startDate: true, endDate: true });
const detailsSchema = tripRequestSchema.pick({ note: true });

const DEFAULT_TIMES = { pickupTime: undefined, returnTime: undefined };

/** Back then leads to Trips, and not to a trailer page that offers the same request again. */
function resetStackToTrip(navigation, params) {
  const tabsRoute = navigation.getState().routes.find(({ name }) => name === 'Tabs');
  navigation.reset({
    index: 1,
    routes: [
      { ...tabsRoute, name: 'Tabs', params: { screen: 'Trips' } },
      { name: 'Trip', params },
    ],
  });
}

/**
 * The renter's choices and their price. The dates live in the route, so they survive sign-in.
 * `choices` go to both the quote and the request; the fields of `detailsForm`, to the request alone.
 */
export function useCheckout({ listing, calendar, send }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const stay = staySchema.safeParse(params).data ?? null;
  const [isPickingDates, setIsPickingDates] = useState(!stay);
  const [selections, setSelections] = useState({ coverageTier: params.coverageTier });
  const [sharesVehicle, setSharesVehicle] = useState(true);
  const vehicle = useTowVehicle();
  const delivery = useDeliveryChoice({ listing, stay });

  const { minCoverageTier } = listing;
  const choices = {
    ...selections,
    deliveryZip: delivery.destination?.deliveryZip,
    ...(!meetsCoverage(selections.coverageTier, minCoverageTier) && {
      coverageTier: minCoverageTier,
    }),
  };
  const offer = useStayOffer({
    listing,
    blocked: calendar.blocked,
    closedDays: calendar.closedDays,
    picked: stay,
    choices,
    isCheckout: true,
  });

  const detailsForm = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { note: '' },
  });
  const allowLeaving = useLeaveGuard(
    detailsForm.formState.isDirty || delivery.form.formState.isDirty,
  );

  function showTrip(bookingId, params) {
    allowLeaving();
    resetStackToTrip(navigation, { bookingId, ...params });
  }

  const updateSelections = (changes) => setSelections((current) => ({ ...current, ...changes }));

  // A quote that arrives behind the payment sheet is not what the renter agreed to. Sending the one
  // that they saw makes the server refuse it, and say what changed.
  const [seenQuote, setSeenQuote] = useState(null);
  async function sendWithSeenQuote(request) {
    const { pickupTime, returnTime, totalCents, isInstant } = seenQuote;
    try {
      return await send({ ...request, pickupTime, returnTime, totalCents, isInstant });
    } catch (error) {
      if (error.quote) setSeenQuote(error.quote);
      // Its quote is then refused too, which asks for another time.
      if (error.code === 'slot_unavailable') updateSelections({ pickupTime, returnTime });
      throw error;
    }
  }

  const payment = usePayment({
    pay: (source) =>
      sendWithSeenQuote({
        ...stay,
        ...choices,
        ...detailsForm.getValues(),
        ...delivery.destination,
        ...source,
        fees: listing.fees,
        towVehicle: sharesVehicle ? vehicle : null,
      }),
    refreshes: [listingKeys.subject, bookingKeys.subject],
    onPaid: ({ id }) => showTrip(id, { isNew: true }),
  });

  if (offer.quote && offer.quote !== seenQuote && (!payment.isSheetOpen || !seenQuote))
    setSeenQuote(offer.quote);

  function changeChoices(changes) {
    payment.closeSheet();
    updateSelections(changes);
  }

  return {
    ...offer,
    // An instant booking takes its own dates before the trip opens.
    ...(payment.busy && { problem: null, quote: offer.quote ?? seenQuote }),
    ...{ listing, choices, detailsForm, delivery, payment, showTrip, isPickingDates },
    ...{ vehicle, sharesVehicle, setSharesVehicle },
    changeChoices,
    clearTimes: () => changeChoices(DEFAULT_TIMES),
    resetExtras() {
      changeChoices({ extraIds: undefined });
      refresh(listingKeys.subject);
    },
    changeStay(dates) {
      updateSelections(DEFAULT_TIMES);
      navigation.setParams(dates);
    },
    openDates() {
      payment.closeSheet();
      setIsPickingDates(true);
    },
    closeDates: () => setIsPickingDates(false),
    submit: () => detailsForm.handleSubmit(payment.card ? payment.submit : payment.openSheet)(),
  };
}
