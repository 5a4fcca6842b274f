import classes from './Facts.module.css';

/** Labels and their values, from `{ label: value }`. A fact with no value is left out. */
export const Facts = ({ facts }) => (
  <dl className={classes.facts}>
    {Object.entries(facts)
      .filter(([, value]) => value)
      .map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
  </dl>
);
