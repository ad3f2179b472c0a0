import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the text or label beside an icon carries its meaning. */
export function Icon({ name, color, size = 24 }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} color={color} size={size} />;
}
