import { Icon, Row, Text, Touchable } from '@/components/design-system';
import { playSelectionHaptic } from '@/lib/haptics';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  /** Shown at the trailing edge. */
  detail?: string;
  isSelected: boolean;
  disabled?: boolean;
  onSelect: () => void;
}

/** One row of a single-choice list. */
export function OptionRow(props: OptionRowProps) {
  const { title, subtitle, detail, isSelected, disabled, onSelect } = props;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
    >
      <Row
        title={title}
        titleColor={isSelected ? 'primary' : 'default'}
        subtitle={subtitle}
        trailing={
          <>
            {detail ? (
              <Text variant="caption" color="muted">
                {detail}
              </Text>
            ) : null}
            {isSelected && <Icon name="check" color="primary" />}
          </>
        }
      />
    </Touchable>
  );
}
