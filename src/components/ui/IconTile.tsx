import type { ReactElement } from 'react';

import { Icon, type IconComponent } from './Icon';
import { Tile, type TileProps } from './Tile';

const ICON_SIZE_RATIO = 0.47;

export function IconTile({
  icon,
  tone = 'primary',
  size = 44,
}: TileProps & { icon: IconComponent }): ReactElement {
  return (
    <Tile tone={tone} size={size}>
      <Icon icon={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={tone} />
    </Tile>
  );
}
