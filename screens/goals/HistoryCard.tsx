import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Icon, Row, RowGroup, Sheet, Text } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import type { GoalMetric, GoalMonth } from '@/lib/api/generated';
import { formatCount } from '@/lib/format';
import { formatMonth, formatProgress } from '@/lib/goals';

import { HistoryChart } from './HistoryChart';

const TITLE = 'Past 12 months';

interface HistoryCardProps {
  history: GoalMonth[];
  metric: GoalMetric;
}

/** The chart. A tap opens its text equivalent. */
export function HistoryCard({ history, metric }: HistoryCardProps) {
  const [isListOpen, setIsListOpen] = useState(false);
  const metCount = history.filter((month) => month.isMet).length;
  const summary = metCount > 0 ? `Goal met ${formatCount(metCount, 'time')}` : 'Details';
  return (
    <>
      <Card
        aria-label={`${TITLE}. ${summary}. Show each month`}
        onPress={() => setIsListOpen(true)}
        style={styles.card}
      >
        <View style={styles.header}>
          <Text variant="cardTitle">{TITLE}</Text>
          <View style={styles.summary}>
            <Text variant="caption" color="muted">
              {summary}
            </Text>
            <Icon name="chevron-right" size={16} color="muted" />
          </View>
        </View>
        <View aria-hidden style={styles.chart}>
          <HistoryChart history={history} metric={metric} />
        </View>
      </Card>
      <Sheet title={TITLE} isOpen={isListOpen} onClose={() => setIsListOpen(false)}>
        <RowGroup role="list" tabIndex={0}>
          {[...history].reverse().map((goalMonth) => (
            <View key={goalMonth.month} accessible role="listitem">
              <Row
                title={formatMonth(goalMonth.month, 'MMMM YYYY')}
                subtitle={`${formatProgress(goalMonth)}${goalMonth.goal ? '' : ' · No goal'}`}
                trailing={goalMonth.isMet && <Badge label="Goal met" tone="success" icon="check" />}
              />
            </View>
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  chart: { marginHorizontal: -spacing.xs },
  summary: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
});
