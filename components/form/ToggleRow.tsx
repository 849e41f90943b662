import type { ComponentProps } from 'react';

import { Row, type RowProps } from '@/components/design-system';

import { Toggle } from './Toggle';

type ToggleRowProps = ComponentProps<typeof Toggle> &
  Pick<RowProps, 'subtitle' | 'icon' | 'iconTone'>;

/** A row whose title is the label of its Toggle. */
export function ToggleRow({ subtitle, icon, iconTone, ...toggleProps }: ToggleRowProps) {
  return (
    <Row
      {...{ subtitle, icon, iconTone }}
      title={toggleProps.label}
      trailing={<Toggle {...toggleProps} />}
    />
  );
}
