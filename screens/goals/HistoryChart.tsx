import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';

import { fonts } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { GoalMetric, GoalMonth } from '@/lib/api/generated';
import { formatMonth } from '@/lib/goals';

const LABEL_HEIGHT = 20;
const PLOT_HEIGHT = 120;
const BASELINE = LABEL_HEIGHT + PLOT_HEIGHT;
const MIN_BAR_HEIGHT = 4;
const BAR_WIDTH_RATIO = 0.7;

interface HistoryChartProps {
  /** Oldest first, ending with the current month. */
  history: GoalMonth[];
  metric: GoalMetric;
}

/** At most three characters, rounded down so that a missed target never looks met. */
function formatBarLabel(amount: number): string {
  return String(amount < 10 ? Math.floor(amount * 10) / 10 : Math.floor(amount));
}

/** A bar for each month's amount in `metric`, over a grey bar for its target. */
export function HistoryChart({ history, metric }: HistoryChartProps) {
  const { colors, tones } = useTheme();
  const bars = history.map(({ month, goal, isMet, meetingCount, meetingHours }) => ({
    month,
    isMet,
    amount: metric === 'count' ? meetingCount : meetingHours,
    target: goal?.metric === metric ? goal.target : 0,
  }));
  const maxAmount = Math.max(1, ...bars.flatMap(({ amount, target }) => [amount, target]));
  const columnPercentage = 100 / bars.length;
  const barPercentage = columnPercentage * BAR_WIDTH_RATIO;
  const getCenter = (index: number) => (index + 0.5) * columnPercentage;

  function getBarProps(index: number, amount: number) {
    const height = Math.max((amount / maxAmount) * PLOT_HEIGHT, MIN_BAR_HEIGHT);
    return {
      x: `${getCenter(index) - barPercentage / 2}%`,
      y: BASELINE - height,
      width: `${barPercentage}%`,
      height,
      rx: Math.min(6, height / 2),
    };
  }

  return (
    <Svg width="100%" height={BASELINE + LABEL_HEIGHT}>
      {bars.map(({ month, isMet, amount, target }, index) => {
        const isCurrent = index === bars.length - 1;
        const unmetColor = isCurrent ? colors.progress : colors.successPale;
        const trackProps = getBarProps(index, Math.max(amount, target));
        const labelProps = {
          x: `${getCenter(index)}%`,
          textAnchor: 'middle',
          fontSize: 12,
          fontFamily: fonts.medium,
          fill: colors.textMuted,
        } as const;
        return (
          <G key={month}>
            {!(amount > 0 && amount >= target) && <Rect {...trackProps} fill={colors.subtle} />}
            {amount > 0 && (
              <Rect
                {...getBarProps(index, amount)}
                fill={isMet ? tones.success.text : unmetColor}
              />
            )}
            <SvgText {...labelProps} y={trackProps.y - 6} fontSize={maxAmount < 100 ? 12 : 10}>
              {amount > 0 || target > 0 ? formatBarLabel(amount) : ''}
            </SvgText>
            <SvgText
              {...labelProps}
              {...(isCurrent && { fontFamily: fonts.bold, fill: tones.primary.text })}
              y={BASELINE + LABEL_HEIGHT - 2}
            >
              {formatMonth(month).charAt(0)}
            </SvgText>
          </G>
        );
      })}
    </Svg>
  );
}
