import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { BRAND_COLORS } from '@/theme';
import { BRAND_MARK } from '@/theme/brand-mark';

export function BrandMark({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={BRAND_MARK.cornerRadius} fill={BRAND_COLORS.blue} />
      <Path
        d={BRAND_MARK.staircasePath}
        stroke={BRAND_COLORS.white}
        strokeWidth={BRAND_MARK.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Circle {...BRAND_MARK.dot} fill={BRAND_COLORS.green} />
    </Svg>
  );
}
