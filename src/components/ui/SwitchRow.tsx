import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { Switch, type SwitchProps } from './Switch';

type SwitchRowProps = Omit<ListRowProps, 'value' | 'control'> & Omit<SwitchProps, 'label'>;

export function SwitchRow({ value, onChange, isDisabled, ...props }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      control={
        <Switch label={props.title} value={value} onChange={onChange} isDisabled={isDisabled} />
      }
    />
  );
}
