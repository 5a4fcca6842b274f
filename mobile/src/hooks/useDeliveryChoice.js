import { useRoute } from '@react-navigation/native';
import { destinationSchema } from '@towfolk/domain/delivery';
import { useState } from 'react';
import { fetchQuote } from '../api/listings';
import { useSchemaForm } from './useSchemaForm';
import { useSearch } from './useSearch';

/**
 * Checkout's delivery. `destination` is `{ deliveryAddress, deliveryZip }`, or null for a pickup.
 * The address sheet starts open for someone who came for delivery.
 */
export function useDeliveryChoice({ listing, stay }) {
  const { params } = useRoute();
  const { filters } = useSearch();
  const [destination, setDestination] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(
    Boolean(listing.delivery && (params.delivers || filters.delivers)),
  );

  async function checkDestination(typed) {
    if (stay) {
      await fetchQuote(listing.id, { ...stay, deliveryZip: typed.deliveryZip }).catch((error) => {
        // Checkout's own quote reports any other failure.
        if (error.fields?.deliveryZip) throw error;
      });
    }
    setDestination(typed);
    setIsSheetOpen(false);
  }

  const form = useSchemaForm(destinationSchema, {
    defaultValues: { deliveryAddress: '', deliveryZip: '' },
    save: checkDestination,
    inlineError: true,
  });

  return {
    ...{ destination, form, isSheetOpen },
    openSheet: () => setIsSheetOpen(true),
    closeSheet: () => setIsSheetOpen(false),
    clearDestination: () => setDestination(null),
  };
}
