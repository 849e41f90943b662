import { useEffect, useEffectEvent, useState } from 'react';

import { RowGroup } from './Card';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

/** iOS cannot present a sheet or a modal route in the frame that dismisses this sheet. */
const DISMISSAL_DELAY_MS = 50;

export interface MenuItem {
  icon: IconName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

/** A sheet of actions. It closes before it runs the selected one. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  const [selectedItem, setSelectedItem] = useState<MenuItem>();
  const runItem = useEffectEvent((item: MenuItem) => {
    onClose();
    item.onPress();
  });
  useEffect(() => {
    if (!selectedItem) return;
    const timer = setTimeout(() => runItem(selectedItem), DISMISSAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [selectedItem]);

  return (
    <Sheet isOpen={!selectedItem} title={title} onClose={onClose}>
      <RowGroup>
        {items.map((item) => (
          <Row
            key={item.title}
            icon={item.icon}
            iconTone={item.isDestructive ? 'error' : 'primary'}
            title={item.title}
            titleColor={item.isDestructive ? 'error' : 'default'}
            subtitle={item.subtitle}
            hasChevron={false}
            onPress={() => setSelectedItem(item)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
