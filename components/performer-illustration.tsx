import { useId } from 'react';
import { View, type ViewProps } from 'react-native';
import Svg, { Defs, Ellipse, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { mergeClassNames } from '@/components/ui';
import { ILLUSTRATION_PALETTES } from '@/constants/design-tokens';

interface PerformerIllustrationProps extends Pick<ViewProps, 'className' | 'style'> {
  palette?: keyof typeof ILLUSTRATION_PALETTES;
}

/** A performer in front of a lit wall, cropped to fill the size that `className` gives. */
export function PerformerIllustration({ palette = 'blue', className, style }: PerformerIllustrationProps) {
  const { wall, skin, hair, shirt } = ILLUSTRATION_PALETTES[palette];
  const id = useId();
  return (
    <View aria-hidden className={mergeClassNames('overflow-hidden rounded-card', className)} style={style}>
      <Svg width="100%" height="100%" viewBox="0 0 1600 900" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <RadialGradient id={`${id}wall`} gradientUnits="userSpaceOnUse" cx={560} cy={300} r={1100}>
            <Stop offset={0} stopColor={wall[0]} />
            <Stop offset={1} stopColor={wall[1]} />
          </RadialGradient>
          <LinearGradient id={`${id}skin`}>
            <Stop offset={0.45} stopColor={skin[0]} />
            <Stop offset={1} stopColor={skin[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={1600} height={900} fill={`url(#${id}wall)`} />
        <Path
          d="M632 340c-10-160 70-232 170-232s182 72 168 236c-6 80 30 150 10 216H622c-20-66 16-140 10-220z"
          fill={hair}
        />
        <Path d="M742 470h116v110c40 30 60 40 60 40-40 110-196 110-236 0 0 0 20-10 60-40z" fill={skin[1]} />
        <Path
          d="M690 606c50 96 170 96 220 0 120 30 196 70 216 190l30 500H444l30-500c20-120 96-160 216-190z"
          fill={shirt}
        />
        <Ellipse cx={800} cy={352} rx={122} ry={160} fill={`url(#${id}skin)`} />
        <Path
          d="M672 330c0-110 50-170 132-170 84 0 128 66 124 160-40-20-86-58-104-104-30 56-92 96-152 114z"
          fill={hair}
        />
      </Svg>
    </View>
  );
}

/** The three export ratios, fanned out. */
export function RatioFanIllustration() {
  const frameClassName = 'absolute border-2 border-background';
  return (
    <View className="h-44 w-[288px]">
      <PerformerIllustration palette="sand" className={`${frameClassName} left-2 top-2 h-40 w-[90px] -rotate-[8deg]`} />
      <PerformerIllustration
        palette="sage"
        className={`${frameClassName} right-1 top-6 h-[130px] w-[104px] rotate-[7deg]`}
      />
      <PerformerIllustration className={`${frameClassName} left-[64px] top-12 h-[90px] w-40`} />
    </View>
  );
}
