import { StyleSheet, TextInput, View } from 'react-native';

import { Badge, Card, ChipGroup, Icon, Text, Touchable } from '@/components/design-system';
import { fonts, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsOnline } from '@/hooks/useConnection';

import type { OpenSheet } from './FormSheet';
import { listLineChips } from './lineChips';
import type { RequestFormModel } from './useRequestForm';

const LABEL = 'Say it in one line';

function listNotices({ line, problems }: RequestFormModel, isOnline: boolean): string[] {
  if (!isOnline) return ['This line needs a connection. The form below works without one.'];
  if (line.errorMessage) return [`${line.errorMessage} The form below still works.`];
  const notices = problems.map(({ message }) => message);
  if (line.preview?.isRecurring) notices.push('Plans don’t repeat, so this is for the first one.');
  return notices;
}

interface LineInputProps {
  form: RequestFormModel;
  onOpenSheet: (sheet: OpenSheet) => void;
}

/** The one-line input, with chips for what is understood and what is missing. */
export function LineInput({ form, onOpenSheet }: LineInputProps) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { text, changeText, preview } = form.line;
  const notices = listNotices(form, isOnline);
  return (
    <Card isHighlighted style={styles.card}>
      <View aria-hidden style={styles.label}>
        <Icon name="zap" size={15} color="primary" />
        <Text variant="label" color="primary">
          {LABEL}
        </Text>
      </View>
      <TextInput
        aria-label={LABEL}
        placeholder="Dinner with Sam this week, 2h"
        placeholderTextColor={colors.textMuted}
        value={text}
        onChangeText={changeText}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        maxFontSizeMultiplier={2}
        style={[styles.input, { color: colors.text }]}
      />
      {preview && (
        <ChipGroup aria-live="polite" style={styles.chips}>
          {listLineChips(form).map(({ sheet, ...badge }) => (
            <Touchable
              key={`${sheet.name}:${sheet.unresolvedPerson?.text}`}
              aria-label={badge.label}
              onPress={() => onOpenSheet(sheet)}
              style={styles.chip}
            >
              <Badge {...badge} style={styles.badge} />
            </Touchable>
          ))}
        </ChipGroup>
      )}
      {notices.map((notice) => (
        <Text key={notice} variant="caption" color="warning" role="alert" style={styles.notice}>
          {notice}
        </Text>
      ))}
      {!preview && notices.length === 0 && (
        <Text variant="caption" color="muted" style={styles.notice}>
          Say who, when and how long.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 160,
    paddingHorizontal: 0,
    paddingTop: 10,
    paddingBottom: spacing.xs,
    fontFamily: fonts.medium,
    fontSize: 17,
    textAlignVertical: 'top',
    // The card's outline frames the input, and the caret shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  chips: { columnGap: 6 },
  chip: { justifyContent: 'center', minHeight: sizes.touchTarget, maxWidth: '100%' },
  badge: { paddingVertical: 7 },
  notice: { marginBottom: spacing.sm },
});
