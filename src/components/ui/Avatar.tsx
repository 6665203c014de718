import type { ReactElement } from 'react';

import { Text } from './Text';
import { Tile, type TileProps } from './Tile';

const LARGE_AVATAR_SIZE = 56;

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);

  return words.map(([initial = '']) => initial.toUpperCase()).join('');
}

export function Avatar({
  name,
  tone = 'primary',
  size = 44,
}: TileProps & { name: string }): ReactElement {
  return (
    <Tile tone={tone} size={size}>
      <Text
        aria-hidden
        variant={size >= LARGE_AVATAR_SIZE ? 'heading' : 'button'}
        color={tone}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </Tile>
  );
}
