import { changeFilters } from '../../stores/search';

/** The Button props that apply a remedy from useSearchRemedy. */
export const getRemedyAction = ({ filter }, onOpenSheet) =>
  filter
    ? { title: `Remove “${filter.label}”`, onPress: () => changeFilters(filter.without) }
    : { title: 'Change dates', onPress: () => onOpenSheet('dates') };
