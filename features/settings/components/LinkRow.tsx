import type { ComponentProps } from 'react';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';

/** A row that opens a screen or a sheet. */
export function LinkRow(props: ComponentProps<typeof ListRow>) {
  return <ListRow trailing={<Icon name="chevron-right" color="textSecondary" />} {...props} />;
}
