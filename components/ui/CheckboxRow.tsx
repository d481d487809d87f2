import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface CheckboxRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'trailing'> {
  isChecked: boolean;
  onToggle: () => void;
}

export function CheckboxRow({ isChecked, onToggle, ...rowProps }: CheckboxRowProps): ReactElement {
  const checkbox = isChecked ? (
    <Icon name="check-box" color="link" />
  ) : (
    <Icon name="check-box-outline-blank" color="inputBorder" />
  );
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={() => onToggle()}>
      <ListRow {...rowProps} leading={checkbox} />
    </Touchable>
  );
}
