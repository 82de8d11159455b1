import { Icon } from './Icon';
import { ListRow, type ListRowContent } from './ListRow';

export interface Option<Id extends string> extends ListRowContent {
  id: Id;
  /** Set on every option of a single choice, which makes the rows radio buttons. */
  isSelected?: boolean;
  disabled?: boolean;
}

interface OptionListProps<Id extends string> {
  options: Option<Id>[];
  onSelect(id: Id): void;
}

export function OptionList<Id extends string>({ options, onSelect }: OptionListProps<Id>) {
  return options.map(({ id, isSelected, ...option }) => (
    <ListRow
      key={id}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="check" color="primary" />}
      onPress={() => onSelect(id)}
      {...option}
    />
  ));
}
