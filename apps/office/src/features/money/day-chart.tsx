import { Box, useTheme } from '@mui/material';
import type { Report } from '@river-ferry/contract/office/reports';
import type { ReactNode } from 'react';
import { Bar, BarChart, CartesianGrid, Legend, ResponsiveContainer, Tooltip, XAxis, YAxis } from 'recharts';
import { Panel, useFormat, useLanguage } from '../../kit/index.ts';

type Day = Report['days'][number];

interface ChartProps {
  title: string;
  days: Day[];
  series: { name: string; of(day: Day): number }[];
  word(value: number): string;
  /** Fixes the top of the scale. */
  max?: number;
}

/** The table of days holds the same numbers for a screen reader. */
export function DayChart({ title, days, series, word, max }: ChartProps): ReactNode {
  const format = useFormat();
  const { palette } = useTheme();
  const short = new Intl.NumberFormat(useLanguage(), { notation: 'compact' });
  const axis = { tick: { fill: palette.text.secondary, fontSize: 12 }, tickLine: false, axisLine: false };
  const colors = [palette.primary.main, palette.secondary.main];
  return (
    <Panel title={title}>
      <Box height={240} role="img" aria-label={title}>
        <ResponsiveContainer>
          <BarChart data={days} accessibilityLayer={false} barGap={1}>
            <CartesianGrid vertical={false} stroke={palette.divider} />
            <XAxis {...axis} dataKey="date" minTickGap={24} tickFormatter={(date) => format.date(date, 'dayMonth')} />
            <YAxis {...axis} width={56} domain={[0, max ?? 'auto']} tickFormatter={(value) => short.format(value)} />
            <Tooltip
              cursor={{ fill: palette.action.hover }}
              contentStyle={{ background: palette.background.paper, borderColor: palette.divider, borderRadius: 8 }}
              itemStyle={{ color: palette.text.primary }}
              labelFormatter={(date) => format.date(String(date))}
              formatter={(value) => word(Number(value))}
            />
            {series.length > 1 && (
              <Legend
                itemSorter={null}
                formatter={(name) => <span style={{ color: palette.text.primary }}>{name}</span>}
              />
            )}
            {series.map(({ name, of }, index) => (
              <Bar
                key={name}
                name={name}
                dataKey={of}
                fill={colors[index]}
                radius={[3, 3, 0, 0]}
                maxBarSize={36}
                isAnimationActive={false}
              />
            ))}
          </BarChart>
        </ResponsiveContainer>
      </Box>
    </Panel>
  );
}
