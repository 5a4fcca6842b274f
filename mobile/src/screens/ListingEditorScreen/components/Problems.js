import { Icon, ListRow, RowGroup, Section } from '../../../components/ui';
import { choose } from '../../../stores/question';
import { findFieldPageId, PAGES } from '../pages';

const rowsOf = (problems) =>
  Object.entries(problems).map(([value, label]) => ({
    value,
    label,
    detail: PAGES[findFieldPageId(value)].name,
    icon: PAGES[findFieldPageId(value)].icon,
    trailing: <Icon name="chevron-forward" size={18} color="muted" />,
  }));

/** Lists the problems in a sheet, and gives the field of the one that is tapped. */
export const chooseProblem = (title, problems) => choose({ title, options: rowsOf(problems) });

/** What is left to do, each a link to its field. */
export function Problems({ problems, onOpen }) {
  return (
    <Section title="Still to do">
      <RowGroup>
        {rowsOf(problems).map(({ value, label, ...row }) => (
          <ListRow key={value} title={label} onPress={() => onOpen(value)} {...row} />
        ))}
      </RowGroup>
    </Section>
  );
}
