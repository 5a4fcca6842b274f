import { makeStyles, space } from '../../theme';

export const useStyles = makeStyles(() => ({
  // Keeps its full target without making the heading taller than its neighbors.
  sectionLink: { marginVertical: -space.md },
}));
