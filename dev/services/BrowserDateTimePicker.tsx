import { fonts, radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { DateTimePickerProps } from '@/services/types';

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { colors, colorScheme } = useTheme();
  return (
    <input
      type={props.mode}
      aria-label={props.label}
      value={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      step={props.mode === 'time' ? 15 * 60 : undefined}
      onChange={({ target }) => target.value && props.onChange(target.value)}
      style={{
        colorScheme,
        minHeight: sizes.touchTarget,
        padding: `0 ${spacing.sm}px`,
        border: 0,
        borderRadius: radii.control,
        background: colors.subtle,
        color: colors.text,
        font: `14px ${fonts.semibold}`,
      }}
    />
  );
}
