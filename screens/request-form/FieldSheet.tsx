import type { ReactNode } from 'react';

import { Sheet } from '@/components/design-system';

import type { RequestFormModel } from './useRequestForm';

export interface FormSheetProps {
  form: RequestFormModel;
  onClose: () => void;
}

interface FieldSheetProps {
  title: string;
  onClose: () => void;
  /** Stores the default that the sheet shows for an unset field. */
  onDone?: () => void;
  children: ReactNode;
}

/** A sheet whose controls write straight to the form, so that closing it loses nothing. */
export function FieldSheet({ onDone, ...props }: FieldSheetProps) {
  function finishEditing() {
    onDone?.();
    props.onClose();
  }
  return <Sheet isOpen primary={{ label: 'Done', onPress: finishEditing }} {...props} />;
}
