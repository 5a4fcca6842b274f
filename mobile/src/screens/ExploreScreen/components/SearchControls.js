import { useNavigation } from '@react-navigation/native';
import { FilterChips, TypeStrip } from '../../../components/search';
import { useSavedIds } from '../../../hooks/useSavedTrailers';

/** The types and the active filters. The strip marks the chosen type, so it gets no chip. */
export function SearchControls({ search, onSelectType }) {
  const navigation = useNavigation();
  const shortcuts = [
    { title: 'Help me choose', icon: 'compass', onPress: () => navigation.navigate('TypeGuide') },
    useSavedIds().length > 0 && {
      title: 'Saved',
      label: 'Saved trailers',
      icon: 'heart',
      onPress: () => navigation.navigate('SavedTrailers'),
    },
  ];
  return (
    <>
      <TypeStrip
        value={search.filters.type}
        onSelect={onSelectType}
        shortcuts={shortcuts.filter(Boolean)}
      />
      <FilterChips filters={search.activeFilters.filter(({ isType }) => !isType)} />
    </>
  );
}
