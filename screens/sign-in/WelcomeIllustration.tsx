import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AvatarStack, Badge, Card, DateTile, Text } from '@/components/design-system';
import { MessageBubble } from '@/components/MessageBubble';
import { radii, spacing } from '@/constants/theme';

/** A Thursday, a Saturday and a Sunday. */
const DATES = ['2027-03-11', '2027-03-13', '2027-03-14'];
const PEOPLE = [
  { id: '1', name: 'Sam' },
  { id: '2', name: 'Lee' },
];

/** Window heights. In a shorter window, that part would push the sign-in form out of view. */
const MIN_HEIGHT_FOR_MESSAGE = 620;
const MIN_HEIGHT_FOR_REPLY = 760;

export function WelcomeIllustration() {
  const { height, fontScale } = useWindowDimensions();
  const scaledHeight = height / fontScale;
  if (scaledHeight < MIN_HEIGHT_FOR_MESSAGE) return null;
  return (
    <View
      accessible
      role="img"
      aria-label="A text asks for dinner with Sam and Lee this week. The reply finds a day that works for both."
      style={styles.conversation}
    >
      <MessageBubble text="dinner with Sam and Lee this week 2h" />
      {scaledHeight >= MIN_HEIGHT_FOR_REPLY && (
        <Card style={styles.reply}>
          <Text>Everyone’s free at these times:</Text>
          <View style={styles.row}>
            {DATES.map((date) => (
              <DateTile key={date} date={date} />
            ))}
          </View>
        </Card>
      )}
      <View style={styles.row}>
        <AvatarStack people={PEOPLE} size={26} />
        <Badge tone="success" icon="check" label="Thursday works for both" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  conversation: { gap: spacing.sm },
  reply: {
    alignSelf: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.hero,
    borderBottomLeftRadius: spacing.xs,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
