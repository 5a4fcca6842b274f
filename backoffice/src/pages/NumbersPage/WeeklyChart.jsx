import '@mantine/charts/styles.layer.css';
import { BarChart, LineChart } from '@mantine/charts';
import { Center, Paper, Text } from '@mantine/core';
import { SUMMED_FIGURES } from '@towfolk/domain/figures';
import { formatShortDay } from '@towfolk/domain/format';
import { FIGURE_FORMATS, formatFigure } from './figureFormats';

// Mantine's tooltip is wider than a small chart.
function WeekTooltip({ week, names }) {
  if (!week) return null;
  return (
    <Paper role="status" withBorder shadow="md" radius="sm" px="xs" py={6}>
      <Text size="xs" c="dimmed">
        Week of {week.weekLabel}
      </Text>
      {names.map((name) => (
        <Text key={name} size="sm" fw={600}>
          {names.length > 1 && `${FIGURE_FORMATS[name].heading} `}
          {formatFigure(week, name)}
        </Text>
      ))}
    </Paper>
  );
}

const BlankChart = ({ height }) => (
  <Center h={height} bg="var(--page)" bdrs="md" fz="sm" c="dimmed">
    None in these weeks
  </Center>
);

/** `colors` maps each figure to draw to a palette color. Sums are bars; rates and medians are lines. */
export function WeeklyChart({ weeks, colors, height }) {
  const names = Object.keys(colors);
  const isSum = SUMMED_FIGURES.includes(names[0]);
  const blankValue = isSum ? 0 : null;
  if (weeks.every((week) => names.every((name) => week[name] === blankValue))) {
    return <BlankChart height={height} />;
  }
  const { label, formatTick, ticks } = FIGURE_FORMATS[names[0]];
  const svgProps = { 'aria-label': `${label} by week`, margin: { top: 8, right: 8 }, barGap: 0 };
  const sharedProps = {
    h: height,
    data: weeks.map((week) => ({ ...week, weekLabel: formatShortDay(week.weekStart) })),
    dataKey: 'weekLabel',
    series: names.map((name) => ({ name, color: `var(--${colors[name]})` })),
    tooltipProps: {
      content: ({ payload }) => <WeekTooltip week={payload[0]?.payload} names={names} />,
    },
    tickLine: 'none',
    strokeDasharray: 0,
    gridColor: 'var(--line)',
    textColor: 'var(--muted)',
    xAxisProps: { minTickGap: 28 },
    yAxisProps: {
      width: 56,
      tickCount: 3,
      ticks,
      allowDecimals: false,
      tickFormatter: formatTick,
    },
  };
  return isSum ? (
    <BarChart
      {...sharedProps}
      barChartProps={svgProps}
      maxBarWidth={40}
      getBarColor={(value, { color }) => (value < 0 ? 'var(--bad)' : color)}
      barProps={{ radius: 2 }}
    />
  ) : (
    <LineChart {...sharedProps} lineChartProps={svgProps} curveType="linear" dotProps={{ r: 2 }} />
  );
}
