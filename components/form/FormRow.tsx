import { Row, type RowProps } from '@/components/design-system';

interface FormRowProps extends Pick<
  RowProps,
  'icon' | 'iconTone' | 'error' | 'disabled' | 'subtitle' | 'maxTitleLines'
> {
  label: string;
  value?: string | null;
  placeholder?: string;
  onPress: () => void;
}

/** A row that shows a field's value and opens the sheet that edits it. */
export function FormRow({ label, value, placeholder = 'Optional', ...props }: FormRowProps) {
  return (
    <Row
      overline={label}
      title={value || placeholder}
      titleColor={value ? 'default' : 'muted'}
      {...props}
    />
  );
}
